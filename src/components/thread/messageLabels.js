import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';

import { matchTextDirection } from '../../i18n/textDirection';

const E164_PATTERN = /^\+\d+$/;

const ICONS_BY_MESSAGE_TYPE = {
  image: 'image',
  video: 'videocam',
  audio: 'musical-notes',
  voice: 'mic',
  document: 'document',
  sticker: 'happy',
  template: 'flash',
  location: 'location',
  contactCards: 'person',
  order: 'cart',
  storyReply: 'aperture',
  storyMention: 'at',
  sharedLink: 'link',
  buttonReply: 'radio-button-on',
  formReply: 'clipboard',
  reaction: 'heart',
  callsAllowed: 'call',
  callsDeclined: 'call',
  chatOpened: 'hand-right',
  event: 'information-circle',
  deleted: 'ban',
  unsupported: 'help-circle',
};

/** Returns the `{ icon, label }` of any type but text. A type from a newer server reads as unsupported. */
export function describeMessageType(t, type) {
  const knownType = type in ICONS_BY_MESSAGE_TYPE ? type : 'unsupported';
  return { icon: ICONS_BY_MESSAGE_TYPE[knownType], label: t(`messageTypes.${knownType}`) };
}

/** Returns the `{ icon?, text }` that stands for a message in one line. */
export function describeMessage(t, { type, body }) {
  if (type === 'text') {
    return { text: body };
  }
  const { icon, label } = describeMessageType(t, type);
  return { icon, text: body || label };
}

export function prefixAuthorName(t, authorName, text) {
  return matchTextDirection(t('common.labelledValue', { label: authorName, value: text }), text);
}

export function getConversationTitle(t, { contactName, isGroup }) {
  // A customer whose name is unknown is named by their phone number.
  if (E164_PATTERN.test(contactName)) {
    return formatPhoneNumber(contactName);
  }
  return contactName || (isGroup ? t('common.unnamedGroup') : t('common.unnamedCustomer'));
}
