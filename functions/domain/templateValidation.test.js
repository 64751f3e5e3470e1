import { createTemplateDraft, EMPTY_BUTTON, EMPTY_SECTION } from './templateDrafts.js';
import { listDraftViolations } from './templateValidation.js';

const PHOTO = { id: 'photo', name: 'towel.png', mime: 'image/png', size: 100 };
const REPLY = { ...EMPTY_BUTTON, type: 'quickReply', text: 'Yes' };
const LINK = { ...EMPTY_BUTTON, type: 'url', text: 'Track', url: 'https://shop.example/{{1}}', sample: 'a1' };
const PHONE = { ...EMPTY_BUTTON, type: 'phone', text: 'Call', phone: '+90 555 111 22 33' };
const COUPON = { ...EMPTY_BUTTON, type: 'copyCode', sample: 'SAVE10' };
const CARD = { ...EMPTY_SECTION, headerType: 'image', headerFile: PHOTO, body: 'Indigo', buttons: [REPLY] };
const AUTHENTICATION = { category: 'authentication', body: '' };

function listProblems(fields) {
  const draft = createTemplateDraft({ name: 'offer_1', body: 'Hello', bodySamples: ['Ece', 'Monday'], ...fields });
  return listDraftViolations(draft).map(({ path, reason }) => `${path}: ${reason}`);
}

test.each([
  ['a body of 1,024 characters', { body: `${'ş'.repeat(1023)}🙂` }],
  ['a repeated variable', { body: 'Hi {{1}}, see you {{2}}. Bye {{1}}!' }],
  ['three buttons', { buttons: [LINK, PHONE, COUPON] }],
  ['ten cards', { cards: Array(10).fill(CARD) }],
  ['ten emoji of several code points', { body: '🇹🇷👍🏽'.repeat(5) }],
  ['a verification code', { ...AUTHENTICATION, codeExpiryMinutes: '90' }],
])('accepts %s', (description, fields) => {
  expect(listProblems(fields)).toEqual([]);
});

test.each([
  ['name: invalid-name', { name: 'Sipariş 1' }],
  ['name: required', { name: '' }],
  ['body: required', { body: '' }],
  ['body: too-long', { body: 'a'.repeat(1025) }],
  ['body: variable-order', { body: 'Hi {{2}}.' }],
  ['body: variable-order', { body: 'Hi {{2}} and {{1}}.' }],
  ['body: malformed-variable', { body: 'Hi {{1}.' }],
  ['body: malformed-variable', { body: 'Hi {{name}}.' }],
  ['body: variable-at-edge', { body: 'Hi {{1}}' }],
  ['body: adjacent-variables', { body: 'Hi {{1}} {{2}}.' }],
  ['body: blank-lines', { body: 'a\n\n\nb' }],
  ['body: too-many-emoji', { body: '🙂'.repeat(11) }],
  ['bodySamples.0: sample-required', { body: 'Hi {{1}}.', bodySamples: [] }],
  ['headerText: too-long', { headerType: 'text', headerText: 'a'.repeat(61) }],
  ['headerText: plain-text', { headerType: 'text', headerText: '*Sale*' }],
  ['headerText: single-variable', { headerType: 'text', headerText: '{{1}} to {{2}}', headerSample: 'a' }],
  ['headerSample: sample-required', { headerType: 'text', headerText: 'Order {{1}}' }],
  ['headerFile: file-required', { headerType: 'image' }],
  ['headerFile: expected-video', { headerType: 'video', headerFile: PHOTO }],
  ['headerFile: file-too-large', { headerType: 'image', headerFile: { ...PHOTO, size: 6e6 } }],
  ['footer: variable-not-allowed', { footer: 'Until {{1}}' }],
  ['buttonList: too-many-buttons', { buttons: [REPLY, LINK, PHONE, COUPON] }],
  ['buttonList: too-many-of-type', { buttons: [PHONE, PHONE] }],
  ['buttonList: separated-quick-replies', { buttons: [REPLY, LINK, REPLY] }],
  ['buttonList: copy-code-category', { category: 'utility', buttons: [COUPON] }],
  ['buttons.0.text: too-long', { buttons: [{ ...REPLY, text: 'a'.repeat(26) }] }],
  ['buttons.0.url: invalid-url', { buttons: [{ ...LINK, url: 'https://shop.example/{{1}}/track' }] }],
  ['buttons.0.sample: sample-required', { buttons: [{ ...LINK, sample: '' }] }],
  ['buttons.0.phone: invalid-phone', { buttons: [{ ...PHONE, phone: '123' }] }],
  ['buttons.0.sample: invalid-code', { buttons: [{ ...COUPON, sample: '10 %' }] }],
  ['cardList: card-count', { cards: [CARD] }],
  ['cardList: card-count', { cards: Array(11).fill(CARD) }],
  ['cardList: card-structure', { cards: [CARD, { ...CARD, buttons: [LINK] }] }],
  ['cardList: carousel-category', { category: 'utility', cards: [CARD, CARD] }],
  ['cardList: carousel-parts', { footer: 'Bye', cards: [CARD, CARD] }],
  ['cards.1.body: required', { cards: [CARD, { ...CARD, body: '' }] }],
  ['cards.1.body: too-long', { cards: [CARD, { ...CARD, body: 'a'.repeat(161) }] }],
  ['category: code-button-only', { ...AUTHENTICATION, buttons: [REPLY] }],
  ['codeExpiryMinutes: invalid-expiry', { ...AUTHENTICATION, codeExpiryMinutes: '91' }],
])('reports %s (case %#)', (expectedProblem, fields) => {
  expect(listProblems(fields)).toEqual([expectedProblem]);
});
