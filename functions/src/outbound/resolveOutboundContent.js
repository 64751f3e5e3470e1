import { getAttachmentKind } from '@dostika/domain/attachments';
import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { findFileViolation } from '@dostika/domain/messageLimits';
import { isRefusedByCustomer, listSendableLanguages } from '@dostika/domain/templates';
import {
  createTemplateContent,
  findTemplateValueViolation,
  isMediaField,
  listTemplateFields,
} from '@dostika/domain/templateValues';

import { resolveAttachments } from '../attachments/resolveAttachments.js';
import { resolveEmailFields } from '../channels/email/resolveEmailFields.js';
import { assertNoViolation, resolveWrittenContent } from '../conversations/writtenContent.js';
import { getDocument } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';

async function getSendableTemplate({ workspaceRef }, conversation, { templateId, languageCode }) {
  const template = await getDocument(workspaceRef.collection('templates').doc(templateId));
  const languages = template?.channelId === conversation.channelId ? listSendableLanguages(template) : [];
  const language = languages.find(({ code }) => code === languageCode);
  if (!language) {
    throw new OperationError(
      'template-not-approved',
      `Channel ${conversation.channelId} has no approved template ${templateId} with languageCode ${languageCode}`,
    );
  }
  if (isRefusedByCustomer(language, conversation)) {
    throw new OperationError('recipient-opted-out', `Conversation ${conversation.id} has hasStoppedMarketing true`);
  }
  return { template, language };
}

async function resolveTemplateContent(context, conversation, input) {
  const { template, language } = await getSendableTemplate(context, conversation, input.template);
  const { values } = input.template;
  const fields = listTemplateFields(language);
  fields.forEach((field) =>
    assertNoViolation(findTemplateValueViolation(language, values, field), `Value ${field.key}`),
  );

  const uploadedAttachments = await resolveAttachments(context, input.attachments);
  const attachments = fields.filter(isMediaField).map(({ key, kind }) => {
    const attachment = uploadedAttachments.find(({ id }) => id === values[key]);
    if (!attachment || getAttachmentKind(attachment) !== kind) {
      throw new OperationError('invalid-input', `Value ${key} is not an attachment of kind ${kind}`, { field: key });
    }
    assertNoViolation(findFileViolation(getChannelPolicy(conversation.channelType), attachment), `Value ${key}`);
    return attachment;
  });
  return { ...createTemplateContent(template, language, values), attachments };
}

/** Returns the content fields of the message that the input of `sendMessage` describes. */
export async function resolveOutboundContent(context, conversation, input) {
  if (input.template) {
    return resolveTemplateContent(context, conversation, input);
  }
  const content = await resolveWrittenContent(context, getChannelPolicy(conversation.channelType), input);
  if (content.quotedMessage?.direction === 'internal') {
    throw new OperationError('invalid-input', `quotedMessageId ${input.quotedMessageId} has direction internal`, {
      field: 'quotedMessageId',
    });
  }
  return { ...content, ...(await resolveEmailFields(context, conversation, input.email)) };
}
