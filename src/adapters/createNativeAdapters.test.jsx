import { createTestAdapters } from '../../tests/support/app/createTestAdapters';
import { createCallAdapters } from './calls/createCallAdapters';
import { createNativeAdapters } from './createNativeAdapters';

// These two have no fake: tests run them against the emulators.
const { firebaseClient, pushGateway, ...nativeAdapters } = {
  ...createNativeAdapters({
    apiKey: 'key',
    projectId: 'demo-adapters',
    region: 'europe-west1',
  }),
  ...createCallAdapters(),
};
const fakeAdapters = createTestAdapters();

function listMethodNames(adapter) {
  return Object.keys(adapter)
    .filter((name) => name !== 'controls')
    .sort();
}

test('every production adapter has a fake', () => {
  expect(listMethodNames(fakeAdapters)).toEqual(listMethodNames(nativeAdapters));
});

test.each(Object.keys(fakeAdapters).filter((name) => name !== 'keyValueStorage'))(
  'the fake %s has the production methods',
  (name) => {
    expect(listMethodNames(fakeAdapters[name])).toEqual(listMethodNames(nativeAdapters[name]));
  },
);

test('the fake keyValueStorage has only AsyncStorage methods', () => {
  expect(listMethodNames(nativeAdapters.keyValueStorage)).toEqual(
    expect.arrayContaining(listMethodNames(fakeAdapters.keyValueStorage)),
  );
});
