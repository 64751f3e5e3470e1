import { randomInt } from 'node:crypto';

import { OAUTH_RETURN_URL } from '@dostika/domain/channelSetup';

import { answerConsentPage } from '../../dev/fakes/answerConsentPage.js';
import { getFakeBusiness } from '../../dev/servers/meta/fakeBusinesses.js';

export function createBusinessId() {
  return String(randomInt(10 ** 11, 10 ** 12));
}

/** Creates a workspace, and the calls with which its admin connects the accounts of one Meta business. */
export async function createOAuthFixture(backend, businessId = createBusinessId()) {
  const workspace = await backend.createWorkspace();
  const business = getFakeBusiness(businessId);
  const runAsAdmin = (operationName, input) => workspace.runOperationAs(workspace.admin, operationName, input);
  const startOAuth = (type = 'whatsapp') => runAsAdmin('startChannelOAuth', { type, returnUrl: OAUTH_RETURN_URL });

  async function requestGrant({ type, decision } = {}) {
    const { authorizationUrl } = await startOAuth(type);
    return Object.fromEntries(
      new URL(await answerConsentPage(authorizationUrl, { businessId, decision })).searchParams,
    );
  }

  async function connectAccount({ type, externalAccountId = business.numbers[0].id, pin } = {}) {
    const { grantId } = await requestGrant({ type });
    const { channelId } = await runAsAdmin('connectGrantedAccount', { grantId, externalAccountId, pin });
    return workspace.readDocument(`channels/${channelId}`);
  }

  return { ...workspace, business, businessId, runAsAdmin, startOAuth, requestGrant, connectAccount };
}
