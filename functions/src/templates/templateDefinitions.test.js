import {
  convertDraftToContent,
  createTemplateDraft,
  EMPTY_BUTTON,
  getLanguageDraft,
} from '@dostika/domain/templateDrafts';
import { getEditRefusalReason } from '@dostika/domain/templateEditing';
import { listSendableLanguages } from '@dostika/domain/templates';
import { listDraftViolations } from '@dostika/domain/templateValidation';

import { createTemplateDefinition } from './createTemplateDefinition.js';
import { parseTemplateDefinition } from './parseTemplateDefinition.js';

const BODY = { type: 'BODY', text: 'Hello' };
const OFFER_DRAFT = createTemplateDraft({
  name: 'offer',
  headerType: 'text',
  headerText: 'For {{1}}',
  headerSample: 'Ece',
  body: 'Save {{1}} until {{2}}.',
  bodySamples: ['10%', 'Friday'],
  footer: 'Kumsal',
  buttons: [
    { ...EMPTY_BUTTON, type: 'url', text: 'Shop', url: 'https://shop.example/{{1}}', sample: 'sale' },
    { ...EMPTY_BUTTON, type: 'phone', text: 'Call', phone: '+905551112233' },
    { ...EMPTY_BUTTON, type: 'copyCode', text: 'Copy offer code', sample: 'SAVE10' },
  ],
});
const CODE_DRAFT = createTemplateDraft({
  name: 'login',
  category: 'authentication',
  hasSecurityAdvice: true,
  codeExpiryMinutes: '10',
  codeButtonText: 'Copy',
});

function createDefinition(draft) {
  return createTemplateDefinition(draft.name, convertDraftToContent(draft));
}

function parseApproved(definition) {
  return parseTemplateDefinition({ id: 1, status: 'APPROVED', language: 'en', category: 'MARKETING', ...definition });
}

test('a definition has the example shape that Meta documents for each component', () => {
  expect(createDefinition(OFFER_DRAFT).components).toEqual([
    { type: 'HEADER', format: 'TEXT', text: 'For {{1}}', example: { header_text: ['Ece'] } },
    { type: 'BODY', text: 'Save {{1}} until {{2}}.', example: { body_text: [['10%', 'Friday']] } },
    { type: 'FOOTER', text: 'Kumsal' },
    {
      type: 'BUTTONS',
      buttons: [
        { type: 'URL', text: 'Shop', url: 'https://shop.example/{{1}}', example: ['sale'] },
        { type: 'PHONE_NUMBER', text: 'Call', phone_number: '905551112233' },
        { type: 'COPY_CODE', example: 'SAVE10' },
      ],
    },
  ]);
});

test('an authentication definition has no text and only the code button', () => {
  expect(createDefinition(CODE_DRAFT).components).toEqual([
    { type: 'BODY', add_security_recommendation: true },
    { type: 'FOOTER', code_expiration_minutes: 10 },
    { type: 'BUTTONS', buttons: [{ type: 'OTP', otp_type: 'COPY_CODE', text: 'Copy' }] },
  ]);
});

test.each([OFFER_DRAFT, CODE_DRAFT])('the $category draft is unchanged by a round trip through Meta', (draft) => {
  expect(getLanguageDraft(draft, parseApproved(createDefinition(draft)))).toEqual(draft);
});

test('reads the link that Meta returns for a code button as that button', () => {
  const button = {
    type: 'URL',
    text: 'Kodu kopyala',
    url: 'https://whatsapp.example/otp?otp_type=COPY_CODE&code=otp{{1}}',
  };
  const components = [
    { type: 'BODY', text: 'Kodunuz: *{{1}}*' },
    { type: 'BUTTONS', buttons: [button] },
  ];

  expect(parseApproved({ category: 'AUTHENTICATION', components }).buttons).toEqual([
    { type: 'otp', text: 'Kodu kopyala' },
  ]);
});

test('reads the sample of a named header variable in a lower-case component', () => {
  const example = { header_text_named_params: [{ param_name: 'order_no', example: '58' }] };
  const header = { type: 'header', format: 'text', text: 'Sipariş {{order_no}}', example };

  expect(parseApproved({ components: [header, BODY] }).samples).toEqual({ header_order_no: '58' });
});

test.each([
  ['a location header', [{ type: 'HEADER', format: 'LOCATION' }, BODY]],
  ['a catalogue button', [BODY, { type: 'BUTTONS', buttons: [{ type: 'CATALOG', text: 'View' }] }]],
  ['a product header', [{ type: 'HEADER', format: 'PRODUCT' }, BODY]],
  ['a multi-product button', [BODY, { type: 'BUTTONS', buttons: [{ type: 'MPM', text: 'View' }] }]],
  ['four buttons', [BODY, { type: 'BUTTONS', buttons: Array(4).fill({ type: 'QUICK_REPLY', text: 'Yes' }) }]],
  ['a named variable', [{ type: 'BODY', text: 'Hi {{name}}.' }]],
  ['an unknown component', [BODY, { type: 'LIMITED_TIME_OFFER' }]],
])('a template with %s is read-only', (description, components) => {
  expect(getEditRefusalReason(parseApproved({ components }))).toBe('template-read-only');
});

test.each(['ONE_TAP', 'ZERO_TAP'])('an authentication template with otp_type %s is read-only', (otpType) => {
  const components = [{ type: 'BODY' }, { type: 'BUTTONS', buttons: [{ type: 'OTP', otp_type: otpType }] }];

  expect(getEditRefusalReason(parseApproved({ category: 'AUTHENTICATION', components }))).toBe('template-read-only');
});

describe('an imported template', () => {
  const createButtons = (...buttons) => ({ type: 'BUTTONS', buttons });
  const createMediaHeader = (format) => ({ type: 'HEADER', format, example: { header_handle: ['4::sample'] } });
  const textHeader = { type: 'HEADER', format: 'TEXT', text: 'News from {{1}}', example: { header_text: ['Kumsal'] } };
  const body = { type: 'BODY', text: 'Hi {{1}}, towels are {{2}} off 🌊', example: { body_text: [['Ece', '15%']] } };
  const footer = { type: 'FOOTER', text: 'Kumsal Tekstil' };
  const reply = { type: 'QUICK_REPLY', text: 'Tell me more' };
  const phone = { type: 'PHONE_NUMBER', text: 'Call us', phone_number: '905551112233' };
  const link = { type: 'URL', text: 'Shop', url: 'https://shop.example/{{1}}', example: ['https://shop.example/sale'] };
  const card = { components: [createMediaHeader('IMAGE'), body, createButtons(reply, link)] };
  const codeComponents = [
    { type: 'BODY', add_security_recommendation: true },
    { type: 'FOOTER', code_expiration_minutes: 5 },
    createButtons({ type: 'OTP', otp_type: 'COPY_CODE', text: 'Copy' }),
  ];

  // Meta does not return sample files, so those are the only fields that an edit must fill again.
  describe.each([
    ['a coupon', 'MARKETING', [textHeader, body, createButtons(reply, { type: 'COPY_CODE', example: 'SEA15' })], []],
    ['an image', 'MARKETING', [createMediaHeader('IMAGE'), body, footer, createButtons(phone, link)], ['headerFile']],
    ['a video', 'MARKETING', [createMediaHeader('VIDEO'), body], ['headerFile']],
    ['a document', 'UTILITY', [createMediaHeader('DOCUMENT'), body, createButtons(phone, link)], ['headerFile']],
    [
      'a carousel',
      'MARKETING',
      [body, { type: 'CAROUSEL', cards: [card, card] }],
      ['cards.0.headerFile', 'cards.1.headerFile'],
    ],
    ['a verification code', 'AUTHENTICATION', codeComponents, []],
  ])('with %s', (description, category, components, expectedPaths) => {
    const language = parseApproved({ category, components });

    test('is sendable', () => {
      expect(listSendableLanguages({ languages: [language] })).toEqual([language]);
    });

    test('is valid apart from its sample files', () => {
      const violations = listDraftViolations(getLanguageDraft({ name: 'imported' }, language));

      expect(violations.map(({ path }) => path)).toEqual(expectedPaths);
    });
  });
});

test('a template with an unknown component is not offered for sending', () => {
  const language = parseApproved({ components: [BODY, { type: 'LIMITED_TIME_OFFER' }] });

  expect(listSendableLanguages({ languages: [language] })).toEqual([]);
});
