import { getCallTitle } from '@dostika/domain/calls';

import { getDocument } from '../database/documents.js';
import { translateText } from '../i18n/translateText.js';
import { notifyUsersById } from '../notifications/notifyUsers.js';
import { getCallRef } from './references.js';
import { CALL_TEXTS } from './texts.js';

export async function notifyOfMissedCall(context, { callId }) {
  const call = await getDocument(getCallRef(context.workspaceRef, callId));
  if (call.status !== 'missed') {
    return;
  }
  await notifyUsersById(context, [call.userId], {
    kind: 'missedCall',
    recordId: callId,
    route: { name: 'Call', params: { callId } },
    createText: (language) => ({
      title: getCallTitle(call, translateText(CALL_TEXTS, language, 'withheldNumber')),
      body: translateText(CALL_TEXTS, language, 'missedCall'),
    }),
  });
}
