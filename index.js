import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createCallAdapters } from './src/adapters/calls/createCallAdapters';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { readFirebaseSettings } from './src/adapters/readFirebaseSettings';
import App from './src/App';

const platformAdapters = {
  ...createNativeAdapters(readFirebaseSettings(Constants.expoConfig)),
  ...createCallAdapters(),
};

registerRootComponent(() => <App platformAdapters={platformAdapters} />);
