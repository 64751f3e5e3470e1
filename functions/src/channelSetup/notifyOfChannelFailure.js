import { getLocalTime } from '@dostika/domain/workingHours';

import { getRequiredChannel } from '../channels/requiredChannels.js';
import { decodeSnapshot } from '../database/documents.js';
import { translateText } from '../i18n/translateText.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { CHANNEL_SETUP_TEXTS } from './texts.js';

const TEXT_KEYS_BY_FAILURE_REASON = {
  'payment-required': 'paymentRequired',
  'account-restricted': 'accountRestricted',
};

async function notifyAdmins(context, channel, textKey) {
  const admins = await context.workspaceRef.collection('users').where('role', '==', 'admin').get();
  await notifyUsers(context, admins.docs.map(decodeSnapshot), {
    kind: 'channelError',
    recordId: channel.id,
    route: { name: 'Channel', params: { channelId: channel.id } },
    createText: (language) => ({
      title: channel.displayName,
      body: translateText(CHANNEL_SETUP_TEXTS, language, textKey),
    }),
  });
}

export async function notifyOfChannelFailure(context, { channelId }) {
  const channel = await getRequiredChannel(context, channelId);
  if (channel.errorReason) {
    await notifyAdmins(context, channel, 'channelFailed');
  }
}

/** The channel keeps its status, because Meta does not report the end of such a problem. */
export async function notifyOfAccountProblem(context, { channelId, failureReason }) {
  const channel = await getRequiredChannel(context, channelId);
  // A user gets one push per `jobId`, so a channel's failures of one day notify once.
  const jobId = `${channelId}-${getLocalTime(channel.timeZone, context.getNow()).date}`;
  await notifyAdmins({ ...context, jobId }, channel, TEXT_KEYS_BY_FAILURE_REASON[failureReason]);
}
