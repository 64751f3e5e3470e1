import { listGraphPages } from '../gateways/listGraphPages.js';
import { getMetaApp } from './getMetaApp.js';

const PAGE_SCOPES = ['business_management', 'pages_show_list', 'pages_manage_metadata', 'pages_read_engagement'];
const FACEBOOK_SCOPES = [...PAGE_SCOPES, 'pages_messaging', 'pages_read_user_content', 'pages_manage_engagement'];
const INSTAGRAM_SCOPES = [...PAGE_SCOPES, 'instagram_basic', 'instagram_manage_messages', 'instagram_manage_comments'];
const FACEBOOK_WEBHOOK_FIELDS = [
  'messages',
  'message_echoes',
  'message_deliveries',
  'message_reads',
  'message_reactions',
  'message_edits',
  'messaging_postbacks',
  'messaging_referrals',
  'standby',
  'feed',
];
// Instagram's own fields are chosen in the app dashboard, but are delivered only for a Page with some subscription.
const INSTAGRAM_WEBHOOK_FIELDS = ['feed'];

// A Page token never expires when it comes from a long-lived user token.
async function listPages(services, userToken, fields) {
  const { graphApi } = services.gateways;
  const { appId, appSecret } = getMetaApp(services);
  const { access_token: accessToken } = await graphApi.sendRequest({
    method: 'GET',
    pathSegments: ['oauth', 'access_token'],
    query: {
      grant_type: 'fb_exchange_token',
      client_id: appId,
      client_secret: appSecret,
      fb_exchange_token: userToken,
    },
    requiredField: 'access_token',
  });
  const pages = await listGraphPages(graphApi, { pathSegments: ['me', 'accounts'], query: { fields }, accessToken });
  return pages.filter((page) => page.access_token);
}

function createPageAccount(page, channelFields) {
  return { channelFields: { ...channelFields, pageId: String(page.id) }, accessToken: page.access_token };
}

// A subscription replaces the Page's earlier fields, which its other channel may need.
async function subscribePage(services, { channelFields, accessToken }, webhookFields) {
  const { graphApi } = services.gateways;
  const request = { pathSegments: [channelFields.pageId, 'subscribed_apps'], accessToken };
  const apps = await listGraphPages(graphApi, request);
  const earlierFields = apps.find(({ id }) => id === getMetaApp(services).appId)?.subscribed_fields ?? [];
  const body = { subscribed_fields: [...new Set([...earlierFields, ...webhookFields])] };
  await graphApi.sendRequest({ ...request, method: 'POST', body });
}

export const facebookConnector = {
  subscriptionField: 'pageId',
  getDialogParameters: () => ({ scope: FACEBOOK_SCOPES.join(), auth_type: 'rerequest' }),
  subscribeAccount: (services, account) => subscribePage(services, account, FACEBOOK_WEBHOOK_FIELDS),

  async listAccounts(services, userToken) {
    const pages = await listPages(services, userToken, 'id,name,access_token');
    return pages.map((page) =>
      createPageAccount(page, { type: 'facebook', externalAccountId: String(page.id), displayName: page.name }),
    );
  },
};

export const instagramConnector = {
  subscriptionField: 'pageId',
  getDialogParameters: () => ({ scope: INSTAGRAM_SCOPES.join(), auth_type: 'rerequest' }),
  subscribeAccount: (services, account) => subscribePage(services, account, INSTAGRAM_WEBHOOK_FIELDS),

  async listAccounts(services, userToken) {
    const pages = await listPages(services, userToken, 'id,name,access_token,instagram_business_account{id,username}');
    return pages
      .filter((page) => page.instagram_business_account)
      .map(({ instagram_business_account: profile, ...page }) =>
        createPageAccount(page, {
          type: 'instagram',
          externalAccountId: String(profile.id),
          displayName: `@${profile.username}`,
          accountLabel: page.name,
        }),
      );
  },
};
