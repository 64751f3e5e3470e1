import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { readFirebaseSettings } from './src/adapters/readFirebaseSettings';
import App from './src/App';

const platformAdapters = createNativeAdapters(readFirebaseSettings(Constants.expoConfig));

registerRootComponent(() => <App platformAdapters={platformAdapters} />);
