import { parseWhatsappContent } from './parseWhatsappContent.js';

test.each([
  [
    'image',
    { id: 7, mime_type: 'image/jpeg', caption: 'This one' },
    { type: 'image', body: 'This one', attachments: [{ mime: 'image/jpeg', externalMediaId: '7' }] },
  ],
  ['video', { id: '7', mime_type: 'video/mp4' }, { type: 'video', body: '' }],
  [
    'document',
    { id: '7', mime_type: 'application/pdf', filename: 'fatura.pdf' },
    { attachments: [{ name: 'fatura.pdf' }] },
  ],
  ['audio', { id: '7', mime_type: 'audio/ogg; codecs=opus', voice: true }, { type: 'voice' }],
  ['audio', { id: '7', mime_type: 'audio/mpeg', voice: false }, { type: 'audio' }],
  ['sticker', { id: '7', mime_type: 'image/webp' }, { type: 'sticker' }],
  [
    'location',
    { latitude: 41, longitude: '29.5', name: 'Depot' },
    { body: 'Depot', details: { latitude: 41, longitude: 29.5 } },
  ],
  ['contacts', [{ phones: [{ phone: '+90 555 111 22 33' }] }], { type: 'contactCards', body: '+90 555 111 22 33' }],
  ['button', { payload: 'stop', text: 'Stop offers' }, { type: 'buttonReply', body: 'Stop offers' }],
  [
    'interactive',
    { type: 'button_reply', button_reply: { id: 'a', title: 'Yes' } },
    { type: 'buttonReply', body: 'Yes' },
  ],
  [
    'interactive',
    { type: 'list_reply', list_reply: { id: 'a', title: 'Express', description: '1 day' } },
    { body: 'Express\n1 day' },
  ],
  [
    'interactive',
    { type: 'nfm_reply', nfm_reply: { response_json: '{"flow_token":"secret","rating":5}' } },
    { type: 'formReply', details: { answers: [{ name: 'rating', value: '5' }] } },
  ],
  [
    'interactive',
    { type: 'call_permission_reply', call_permission_reply: { response: 'reject' } },
    { type: 'callsDeclined' },
  ],
  ['interactive', undefined, { type: 'unsupported' }],
  [
    'order',
    { product_items: [{ product_retailer_id: 'T1', quantity: 2, item_price: 9.5, currency: 'EUR' }] },
    { type: 'order', details: { items: [{ productId: 'T1', quantity: 2, unitPrice: 9.5, currency: 'EUR' }] } },
  ],
  ['system', { type: 'customer_identity_changed' }, { type: 'event', details: { eventName: 'identityChanged' } }],
  ['request_welcome', undefined, { type: 'chatOpened' }],
  ['hologram', { depth: 3 }, { type: 'unsupported' }],
])('parses the %s message %j', (type, content, expected) => {
  expect(parseWhatsappContent({ type, [type]: content })).toMatchObject(expected);
});
