import pMap from 'p-map';

import { listGraphPages } from '../gateways/listGraphPages.js';
import { OperationError } from '../operations/OperationError.js';
import { getMetaApp } from './getMetaApp.js';

const REQUEST_CONCURRENCY = 5;

function getDialogParameters({ whatsappConfigId }) {
  if (!whatsappConfigId) {
    throw new OperationError('meta-app-missing', 'The function setting whatsappConfigId is missing');
  }
  return { config_id: whatsappConfigId, override_default_response_type: true };
}

async function listAccounts(services, accessToken) {
  const { graphApi } = services.gateways;
  const { appId, appSecret } = getMetaApp(services);
  const { data: token } = await graphApi.sendRequest({
    method: 'GET',
    pathSegments: ['debug_token'],
    query: { input_token: accessToken },
    accessToken: `${appId}|${appSecret}`,
    requiredField: 'data',
  });
  const managementScope = token.granular_scopes?.find(({ scope }) => scope === 'whatsapp_business_management');

  async function listNumbers(businessAccountId) {
    const numbers = await listGraphPages(graphApi, {
      pathSegments: [businessAccountId, 'phone_numbers'],
      query: { fields: 'id,display_phone_number,verified_name,platform_type' },
      accessToken,
    });
    return numbers.map((number) => ({
      channelFields: {
        type: 'whatsapp',
        externalAccountId: String(number.id),
        businessAccountId: String(businessAccountId),
        displayName: number.verified_name || number.display_phone_number,
        accountLabel: number.display_phone_number,
      },
      accessToken,
      // Zero means that the token never expires.
      tokenExpiresAt: token.expires_at ? token.expires_at * 1000 : null,
      needsPin: number.platform_type !== 'CLOUD_API',
    }));
  }
  return (await pMap(managementScope?.target_ids ?? [], listNumbers, { concurrency: REQUEST_CONCURRENCY })).flat();
}

async function subscribeAccount({ gateways: { graphApi } }, { channelFields, accessToken, needsPin }, pin) {
  const { externalAccountId, businessAccountId } = channelFields;
  if (needsPin && !pin) {
    throw new OperationError('invalid-input', `Unregistered number ${externalAccountId} requires pin`, {
      field: 'pin',
    });
  }
  if (needsPin) {
    const body = { messaging_product: 'whatsapp', pin };
    await graphApi.sendRequest({ method: 'POST', pathSegments: [externalAccountId, 'register'], accessToken, body });
  }
  await graphApi.sendRequest({ method: 'POST', pathSegments: [businessAccountId, 'subscribed_apps'], accessToken });
}

export const whatsappConnector = {
  subscriptionField: 'businessAccountId',
  getDialogParameters,
  listAccounts,
  subscribeAccount,
};
