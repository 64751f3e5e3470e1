import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage';
import { createLayoutDirection } from './createLayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function createAdapter({ isRtlAtStart }) {
  jest.clearAllMocks();
  jest.replaceProperty(I18nManager, 'isRTL', isRtlAtStart);
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
  return createLayoutDirection(createFakeKeyValueStorage());
}

test.each([
  ['Arabic on a Turkish device', 'rtl', true],
  ['Turkish on an Arabic device', 'ltr', false],
])('%s forces the direction and reloads', async (description, direction, isRtl) => {
  await createAdapter({ isRtlAtStart: !isRtl }).applyDirection(direction);

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRtl);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRtl);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the current direction does not reload', async () => {
  await createAdapter({ isRtlAtStart: false }).applyDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a reload that did not change the direction is not repeated', async () => {
  const adapter = createAdapter({ isRtlAtStart: false });

  await adapter.applyDirection('rtl');
  await adapter.applyDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
