import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppRegistry } from 'react-native';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: {} },
}));

const FIREBASE_SETTINGS = { apiKey: 'key', appId: 'app', projectId: 'demo-production', region: 'europe-west1' };

test('the production entry reaches sign-in without a network request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  Constants.expoConfig.extra = { firebase: FIREBASE_SETTINGS, missingSettingNames: [] };

  require('../../index');
  const RootComponent = registerSpy.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<RootComponent />);

  expect(await screen.findByText('Sign in to your workspace')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
