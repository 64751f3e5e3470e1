import { createRandom } from '../../../dev/seed/createRandom.js';
import { findWebhookProvider } from './channelProviders.js';

const NOW = 1800000000000;
const SAMPLE_COUNT = 300;
const WRONG_VALUES = [null, undefined, 0, '', 'text', true, [], [null], {}];

// Replaces one randomly chosen value, at any depth.
function corruptValue(random, value) {
  if (typeof value !== 'object' || random.getFraction() < 0.2) {
    return random.pickElement(WRONG_VALUES);
  }
  const key = random.pickElement(Object.keys(value));
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: corruptValue(random, value[key]) });
}

const WHATSAPP = {
  createItem: (id) => ({
    id,
    from: '905551112233',
    timestamp: '1800000000',
    type: 'image',
    image: { id: '7', mime_type: 'image/png' },
    context: { id: 'earlier' },
  }),
  createEntry: (messages) => ({
    id: '1',
    changes: [{ field: 'messages', value: { metadata: { phone_number_id: '2' }, messages } }],
  }),
};
const MESSENGER = {
  createItem: (mid) => ({
    sender: { id: '3' },
    recipient: { id: '1' },
    timestamp: NOW,
    message: {
      mid,
      text: 'Hello',
      reply_to: { mid: 'earlier' },
      attachments: [{ type: 'image', payload: { url: 'https://cdn.example/a' } }],
    },
  }),
  createEntry: (messaging) => ({ id: '1', messaging }),
};

test.each([
  ['whatsapp_business_account', WHATSAPP],
  ['page', MESSENGER],
  ['instagram', MESSENGER],
])('a randomly corrupted %s message never hides the next one', (webhookObject, { createItem, createEntry }) => {
  const random = createRandom(1);
  const corruptedItems = Array.from({ length: SAMPLE_COUNT }, () => corruptValue(random, createItem('corrupted')));

  const counterexamples = corruptedItems.filter((item) => {
    const events = findWebhookProvider(webhookObject).parseWebhookEntry(createEntry([item, createItem('intact')]), NOW);
    return !events.some(({ externalId }) => externalId === 'intact');
  });

  expect(counterexamples).toEqual([]);
});
