import { fireEvent, screen } from '@testing-library/react-native';

import { fireWhenPresent } from './userActions';

// Under Jest a closed sheet can stay mounted, so the event goes to the element that `openSheet` adds.
async function fireInOpenedSheet(openSheet, queryElements, ...event) {
  const earlierElements = queryElements();
  await openSheet();

  function getAddedElement() {
    const element = queryElements().find((candidate) => !earlierElements.includes(candidate));
    expect(element).toBeDefined();
    return element;
  }
  await fireWhenPresent(getAddedElement, ...event);
}

export function chooseInSheet(openSheet, text) {
  return fireInOpenedSheet(openSheet, () => screen.queryAllByText(text), 'press');
}

/** `time` has the format YYYY-MM-DD HH:mm. */
export async function pickDateTime(openPicker, time) {
  await fireInOpenedSheet(openPicker, () => screen.queryAllByLabelText('YYYY-MM-DD HH:mm'), 'changeText', time);
  fireEvent.press(screen.getAllByLabelText('Done').at(-1));
}
