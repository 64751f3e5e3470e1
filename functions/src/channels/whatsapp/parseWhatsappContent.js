import * as z from 'zod/mini';

import { externalIdSchema, optionalTextSchema, UNSUPPORTED_CONTENT } from '../webhookParsing.js';

const mediaSchema = z.object({
  id: externalIdSchema,
  mime_type: z.string(),
  caption: optionalTextSchema,
  filename: optionalTextSchema,
  voice: z.optional(z.boolean()),
});

const locationSchema = z.object({
  latitude: z.coerce.number(),
  longitude: z.coerce.number(),
  name: optionalTextSchema,
  address: optionalTextSchema,
});

const contactCardsSchema = z.array(
  z.object({
    name: z.optional(z.object({ formatted_name: optionalTextSchema })),
    phones: z._default(z.array(z.object({ phone: optionalTextSchema })), []),
    emails: z._default(z.array(z.object({ email: optionalTextSchema })), []),
  }),
);

const orderSchema = z.object({
  text: optionalTextSchema,
  product_items: z.array(
    z.object({
      product_retailer_id: externalIdSchema,
      quantity: z.coerce.number(),
      item_price: z.coerce.number(),
      currency: z.string(),
    }),
  ),
});

const choiceSchema = z.object({ title: z.string(), description: optionalTextSchema });

function parseMedia(type, rawMedia) {
  const media = mediaSchema.parse(rawMedia);
  return {
    type: media.voice ? 'voice' : type,
    body: media.caption ?? '',
    attachments: [{ url: null, mime: media.mime_type, name: media.filename, externalMediaId: media.id }],
  };
}

function parseLocation(rawLocation) {
  const location = locationSchema.parse(rawLocation);
  return { type: 'location', body: location.name ?? location.address ?? '', details: location };
}

function parseContactCards(rawCards) {
  const cards = contactCardsSchema.parse(rawCards).map((card) => ({
    name: card.name?.formatted_name ?? null,
    phones: card.phones.map(({ phone }) => phone).filter(Boolean),
    emails: card.emails.map(({ email }) => email).filter(Boolean),
  }));
  const labels = cards.map((card) => card.name ?? card.phones[0]).filter(Boolean);
  return { type: 'contactCards', body: labels.join(', '), details: { cards } };
}

function parseOrder(rawOrder) {
  const order = orderSchema.parse(rawOrder);
  const items = order.product_items.map((item) => ({
    productId: item.product_retailer_id,
    quantity: item.quantity,
    unitPrice: item.item_price,
    currency: item.currency,
  }));
  return { type: 'order', body: order.text ?? '', details: { items } };
}

function parseChoice(rawChoice) {
  const { title, description } = choiceSchema.parse(rawChoice);
  return { type: 'buttonReply', body: description ? `${title}\n${description}` : title };
}

function parseFormReply({ response_json: responseJson }) {
  const answers = Object.entries(JSON.parse(responseJson))
    .filter(([name]) => name !== 'flow_token')
    .map(([name, value]) => ({ name, value: typeof value === 'string' ? value : JSON.stringify(value) }));
  return { type: 'formReply', body: '', details: { answers } };
}

function parseInteractive(interactive) {
  switch (interactive?.type) {
    case 'button_reply':
    case 'list_reply':
      return parseChoice(interactive[interactive.type]);
    case 'nfm_reply':
      return parseFormReply(interactive.nfm_reply);
    case 'call_permission_reply':
      return {
        type: interactive.call_permission_reply.response === 'accept' ? 'callsAllowed' : 'callsDeclined',
        body: '',
      };
    default:
      return UNSUPPORTED_CONTENT;
  }
}

/** Returns the `type`, `body` and optional `attachments` and `details` of a WhatsApp message. */
export function parseWhatsappContent(message) {
  switch (message.type) {
    case 'text':
      return { type: 'text', body: z.string().parse(message.text.body) };
    case 'image':
    case 'video':
    case 'audio':
    case 'document':
    case 'sticker':
      return parseMedia(message.type, message[message.type]);
    case 'location':
      return parseLocation(message.location);
    case 'contacts':
      return parseContactCards(message.contacts);
    case 'order':
      return parseOrder(message.order);
    case 'button':
      return parseChoice({ title: message.button.text });
    case 'interactive':
      return parseInteractive(message.interactive);
    case 'request_welcome':
      return { type: 'chatOpened', body: '' };
    case 'system': {
      const eventName = message.system.type === 'customer_identity_changed' ? 'identityChanged' : 'numberChanged';
      return { type: 'event', body: '', details: { eventName } };
    }
    default:
      return UNSUPPORTED_CONTENT;
  }
}
