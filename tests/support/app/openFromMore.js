import { pressControl } from './userActions';

/** Opens the screen of the row on the More tab that matches `name`. */
export async function openFromMore(name) {
  await pressControl('More', 'tab');
  await pressControl(name);
}
