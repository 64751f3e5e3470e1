import { decodeSnapshot } from '../database/documents.js';
import { translateText } from '../i18n/translateText.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { getRequiredChannel } from './providerRequests.js';
import { CHANNEL_SETUP_TEXTS } from './texts.js';

export async function notifyOfChannelFailure(context, { channelId }) {
  const { displayName, errorReason } = await getRequiredChannel(context, channelId);
  if (!errorReason) {
    return;
  }
  const admins = await context.workspaceRef.collection('users').where('role', '==', 'admin').get();
  await notifyUsers(context, admins.docs.map(decodeSnapshot), {
    kind: 'channelError',
    recordId: channelId,
    route: { name: 'Channel', params: { channelId } },
    createText: (language) => ({
      title: displayName,
      body: translateText(CHANNEL_SETUP_TEXTS, language, 'channelFailed'),
    }),
  });
}
