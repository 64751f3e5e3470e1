import { randomUUID } from 'node:crypto';

import { createTemplateLanguage } from '../../functions/domain/templates.js';
import { encodeWithUpdatedAt } from '../../functions/src/database/documents.js';
import { createTemplateDefinition } from '../../functions/src/templates/createTemplateDefinition.js';

const TRACKING_URL = 'https://kumsal.example/track/{{1}}';
const SHIPPING_SAMPLES = { header_1: '58190', body_1: 'Ece', body_2: 'Monday', button0_1: 'TR58190' };

function createProductCard(body, path) {
  return {
    header: { type: 'image' },
    body,
    buttons: [{ type: 'url', text: 'View', url: `https://kumsal.example/${path}` }],
  };
}

export const DEMO_TEMPLATES = {
  orderShipped: {
    name: 'order_shipped',
    category: 'utility',
    languages: [
      {
        code: 'en',
        header: { type: 'text', text: 'Order {{1}} has shipped' },
        body: 'Hi {{1}}, your order is on its way and should arrive on {{2}}.',
        buttons: [
          { type: 'url', text: 'Track order', url: TRACKING_URL },
          { type: 'quickReply', text: 'Talk to us' },
        ],
        samples: SHIPPING_SAMPLES,
      },
      {
        code: 'tr',
        header: { type: 'text', text: '{{1}} numaralı siparişiniz kargoda' },
        body: 'Merhaba {{1}}, siparişiniz yola çıktı ve {{2}} günü elinizde olacak.',
        buttons: [
          { type: 'url', text: 'Kargoyu izle', url: TRACKING_URL },
          { type: 'quickReply', text: 'Bize yazın' },
        ],
        samples: { ...SHIPPING_SAMPLES, body_2: 'pazartesi' },
      },
      {
        code: 'de',
        status: 'pending',
        body: 'Hallo {{1}}, Ihre Bestellung ist unterwegs.',
        samples: { body_1: 'Jonas' },
      },
    ],
  },
  followUp: {
    name: 'follow_up',
    category: 'utility',
    languages: [
      {
        code: 'en',
        body: 'Hello {{first_name}}, we have news about your request. Reply here and we will continue.',
        samples: { body_first_name: 'Ece' },
      },
      {
        code: 'ar',
        body: 'مرحبًا {{first_name}}، لدينا جديد بخصوص طلبك. رد هنا لنتابع.',
        samples: { body_first_name: 'ليلى' },
      },
    ],
  },
  springCollection: {
    name: 'spring_collection',
    category: 'marketing',
    languages: [
      {
        code: 'en',
        body: 'Hi {{1}}, our *spring towels* have arrived. Here are two favourites.',
        cards: [
          createProductCard('Indigo stripe, now {{1}} each.', 'indigo'),
          createProductCard('Coral stripe, now {{1}} each.', 'coral'),
        ],
        samples: { body_1: 'Ece', card0_body_1: '€24', card1_body_1: '€26' },
      },
    ],
  },
  welcomeCoupon: {
    name: 'welcome_coupon',
    category: 'marketing',
    languages: [
      {
        code: 'en',
        header: { type: 'image' },
        body: 'Welcome to Kumsal! Take 10% off your first order.',
        footer: 'Valid for 30 days',
        buttons: [{ type: 'copyCode', text: 'Copy offer code' }],
        samples: { button0_code: 'WELCOME10' },
      },
      {
        code: 'tr',
        status: 'rejected',
        rejectReason: 'INVALID_FORMAT',
        reviewNote: 'Separate parameters with descriptive text.',
        body: 'Hoş geldiniz {{1}} {{2}}! İlk siparişinizde %10 indirim sizi bekliyor.',
        samples: { body_1: 'Ece', body_2: 'Kaya' },
      },
    ],
  },
  verificationCode: {
    name: 'verification_code',
    category: 'authentication',
    languages: [
      {
        code: 'en',
        body: '*{{1}}* is your verification code.',
        buttons: [{ type: 'otp', text: 'Copy code' }],
        samples: { body_1: '482913' },
      },
    ],
  },
};

/** Stores a template whose languages are approved unless they state another `status`. */
export async function createTemplate(workspaceRef, channel, { id = randomUUID(), name, category, languages }) {
  const template = {
    channelId: channel.id,
    name,
    category,
    languages: languages.map((language) =>
      createTemplateLanguage({ category, status: 'approved', externalId: `${id}-${language.code}`, ...language }),
    ),
  };
  await workspaceRef.collection('templates').doc(id).create(encodeWithUpdatedAt(template));
  return { ...template, id };
}

/** Also gives the templates to the fake Meta server, because a synchronization removes those that it lacks. */
export function seedTemplates(workspaceRef, channel, fakeMeta) {
  for (const { name, category, languages } of Object.values(DEMO_TEMPLATES)) {
    for (const { status = 'approved', rejectReason, ...fields } of languages) {
      fakeMeta.addTemplate(channel.businessAccountId, {
        ...createTemplateDefinition(name, createTemplateLanguage({ category, ...fields })),
        status: status.toUpperCase(),
        rejected_reason: rejectReason,
      });
    }
  }
  return Promise.all(
    Object.values(DEMO_TEMPLATES).map((template) =>
      createTemplate(workspaceRef, channel, { ...template, id: template.name }),
    ),
  );
}
