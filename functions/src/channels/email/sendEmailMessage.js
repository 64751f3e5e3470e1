import { randomUUID } from 'node:crypto';

import { getSafeFileName } from '@dostika/domain/attachments';
import { convertTextToHtml } from '@dostika/domain/emailHtml';

import { readFileBytes } from '../../attachments/attachmentStore.js';
import { getRequiredFile } from '../../attachments/resolveAttachments.js';
import { getExternalMessageRef } from '../../database/references.js';
import { ProviderError } from '../../gateways/ProviderError.js';
import { getMailAccount } from './mailSecrets.js';

const AUTOMATIC_REPLY_HEADERS = { 'Auto-Submitted': 'auto-replied', 'X-Auto-Response-Suppress': 'All' };

async function loadAttachment(context, { id }) {
  const file = await getRequiredFile(context, id);
  return {
    filename: file.name ?? getSafeFileName(file),
    contentType: file.mime,
    content: await readFileBytes(context, file),
  };
}

function createBodies({ body, email }, signature) {
  const signatureText = signature ? `\n\n-- \n${signature}` : '';
  return {
    text: `${body}${signatureText}`,
    html: `<div dir="auto">${email.html || convertTextToHtml(body)}${convertTextToHtml(signatureText)}</div>`,
  };
}

export async function sendEmailMessage(context, { channel, conversation, message }) {
  const account = await getMailAccount(context, channel.id);
  const { to, cc, subject, references } = message.email;
  const externalId = `<${randomUUID()}@${account.address.split('@')[1]}>`;
  // Stored first, so that an answer or a bounce finds the message even when the SMTP response is lost.
  await getExternalMessageRef(context.workspaceRef, channel.id, externalId).set({
    conversationId: conversation.id,
    messageId: message.id,
  });

  const { rejectedRecipients } = await context.gateways.mail.sendMail(account, {
    ...createBodies(message, channel.signature),
    from: { name: account.senderName, address: account.address },
    to,
    cc,
    subject,
    messageId: externalId,
    inReplyTo: references.at(-1),
    references,
    headers: message.automaticKind ? AUTOMATIC_REPLY_HEADERS : {},
    attachments: await Promise.all(message.attachments.map((attachment) => loadAttachment(context, attachment))),
  });
  if (rejectedRecipients.includes(to[0])) {
    throw new ProviderError({
      outcome: 'rejected',
      reason: 'mail-undeliverable',
      message: `The server accepted only the copies of message ${message.id}`,
    });
  }
  return { externalId };
}
