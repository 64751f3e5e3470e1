import { openAuthSessionAsync } from 'expo-web-browser';

import { createOAuthBrowser } from './createOAuthBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));

const REQUEST = { authorizationUrl: 'https://meta.example/dialog?state=s1', clientId: '1', state: 's1' };

test('returns the parameters of the redirect to the app', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'dostika://channel-oauth?state=s1&grantId=g1#_=_' });

  expect(await createOAuthBrowser().requestConsent(REQUEST)).toMatchObject({ grantId: 'g1' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(REQUEST.authorizationUrl, 'dostika://channel-oauth', {});
});

test.each([
  ['the user closes the browser', { type: 'cancel' }],
  ['the redirect has another state', { type: 'success', url: 'dostika://channel-oauth?state=s2&grantId=g1' }],
])('returns null when %s', async (description, browserResult) => {
  openAuthSessionAsync.mockResolvedValue(browserResult);

  expect(await createOAuthBrowser().requestConsent(REQUEST)).toBeNull();
});
