import { answerConsentPage } from '../../../dev/fakes/answerConsentPage.js';
import { createMember } from '../../../dev/seed/factories.js';
import { FAKE_REGISTRATION_PIN } from '../../../dev/servers/meta/fakeBusinesses.js';
import { FAKE_ACCESS_TOKEN } from '../../../dev/servers/meta/graphResponses.js';
import { createOAuthFixture } from '../../../tests/support/createOAuthFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('a connected number is subscribed and receives messages', async () => {
  const { connectAccount, business, listDocuments } = await createOAuthFixture(backend);

  const channel = await connectAccount();
  await backend.fakeMeta.sendCustomerMessage(channel, { waId: '905321112233', name: 'Ece', body: 'Merhaba' });

  expect(backend.fakeMeta.findWebhookFields(business.businessAccountId)).toBeDefined();
  expect(await listDocuments('conversations')).toMatchObject([{ channelId: channel.id }]);
});

test('connecting a number imports its templates', async () => {
  const { connectAccount, business, runPendingJobs, listDocuments } = await createOAuthFixture(backend);
  const components = [{ type: 'BODY', text: 'Hello' }];
  backend.fakeMeta.addTemplate(business.businessAccountId, {
    name: 'hello',
    language: 'en',
    category: 'UTILITY',
    components,
  });

  const channel = await connectAccount();
  await runPendingJobs();

  expect(await listDocuments('templates')).toMatchObject([{ name: 'hello', channelId: channel.id }]);
});

test('connecting Instagram keeps the webhook fields of its Facebook Page', async () => {
  const { connectAccount, business } = await createOAuthFixture(backend);
  await connectAccount({ type: 'facebook', externalAccountId: business.pageId });

  const channel = await connectAccount({ type: 'instagram', externalAccountId: business.instagramAccount.id });

  expect(backend.fakeMeta.findWebhookFields(channel.pageId)).toEqual(expect.arrayContaining(['messages', 'feed']));
});

test('no response and no stored document holds the token in plain text', async () => {
  const { requestGrant, runAsAdmin, connectAccount, listDocuments } = await createOAuthFixture(backend);

  const redirect = await requestGrant();
  const accounts = await runAsAdmin('listGrantedAccounts', { grantId: redirect.grantId });
  const grants = (await backend.services.firestore.collection('oauthGrants').get()).docs.map((grant) => grant.data());
  const values = [redirect, accounts, grants, await connectAccount(), await listDocuments('channelSecrets')];

  expect(JSON.stringify(values)).not.toContain(FAKE_ACCESS_TOKEN);
});

test.each([
  ['deny', 'oauth-denied'],
  ['expire', 'oauth-expired'],
])('the decision %s returns to the app with %s and no grant', async (decision, error) => {
  const { requestGrant } = await createOAuthFixture(backend);

  expect(await requestGrant({ decision })).toEqual({ state: expect.any(String), error });
});

test('a state works once', async () => {
  const { startOAuth, businessId } = await createOAuthFixture(backend);
  const { authorizationUrl } = await startOAuth();
  await answerConsentPage(authorizationUrl, { businessId });

  expect(await answerConsentPage(authorizationUrl, { businessId })).toBeNull();
});

test('a state expires after an hour', async () => {
  const { startOAuth, businessId } = await createOAuthFixture(backend);
  const { authorizationUrl } = await startOAuth();
  jest.spyOn(backend.services, 'getNow').mockReturnValue(Date.now() + 3600000);

  expect(await answerConsentPage(authorizationUrl, { businessId })).toContain('error=oauth-expired');
});

test('refuses a returnUrl outside the app', async () => {
  const { runAsAdmin } = await createOAuthFixture(backend);

  const request = runAsAdmin('startChannelOAuth', { type: 'whatsapp', returnUrl: 'https://elsewhere.example' });

  await expect(request).rejects.toMatchObject({ details: { field: 'returnUrl' } });
});

test('only the admin who started the dialog can use its grant', async () => {
  const { requestGrant, runOperationAs, workspaceRef } = await createOAuthFixture(backend);
  const otherAdmin = await createMember(backend.services, workspaceRef, { role: 'admin' });
  const { grantId } = await requestGrant();

  const request = runOperationAs(otherAdmin, 'listGrantedAccounts', { grantId });

  await expect(request).rejects.toMatchObject({ details: { reason: 'oauth-expired' } });
});

test('of two workspaces that connect one number at once, one gets it', async () => {
  const first = await createOAuthFixture(backend);
  const second = await createOAuthFixture(backend, first.businessId);

  const results = await Promise.allSettled([first.connectAccount(), second.connectAccount()]);

  expect(results.map(({ value, reason }) => value?.status ?? reason.details.reason).sort()).toEqual([
    'account-in-use',
    'connected',
  ]);
});

test('a refused subscription leaves no channel', async () => {
  const { connectAccount, business, channel, listDocuments } = await createOAuthFixture(backend);
  backend.fakeMeta.injectFault(business.businessAccountId, { errorCode: 200 });

  await expect(connectAccount()).rejects.toMatchObject({ details: { reason: 'meta-refused' } });

  expect(await listDocuments('channels')).toMatchObject([{ id: channel.id }]);
});

test('an unregistered number connects only with its PIN', async () => {
  const { connectAccount, business } = await createOAuthFixture(backend);
  const externalAccountId = business.numbers[1].id;

  await expect(connectAccount({ externalAccountId, pin: '000000' })).rejects.toMatchObject({
    details: { reason: 'meta-refused' },
  });

  expect(await connectAccount({ externalAccountId, pin: FAKE_REGISTRATION_PIN })).toMatchObject({
    status: 'connected',
  });
});
