import { parseWhatsappEntry } from './parseWhatsappEntry.js';
import { sendWhatsappMessage } from './sendWhatsappMessage.js';
import { downloadWhatsappMedia } from './whatsappMedia.js';

export const whatsappProvider = {
  webhookObject: 'whatsapp_business_account',
  parseWebhookEntry: parseWhatsappEntry,
  sendMessage: sendWhatsappMessage,
  downloadAttachment: downloadWhatsappMedia,
};
