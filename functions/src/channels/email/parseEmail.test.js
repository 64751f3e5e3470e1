import { composeMail } from '../../../../dev/fakes/mail/composeMail.js';
import { parseEmail } from './parseEmail.js';

async function parseFields(fields) {
  return parseEmail(await composeMail({ from: 'derya@example.org', text: 'Hello', ...fields }));
}

test.each([
  ['Auto-Submitted', 'auto-generated', true],
  ['Auto-Submitted', 'no (a person)', false],
  ['Precedence', 'bulk', true],
  ['Return-Path', '<>', true],
  ['List-Id', '<news.example>', true],
  ['X-Auto-Response-Suppress', 'DR, OOF', true],
  ['X-Auto-Response-Suppress', 'DR', false],
])('the header %s: %s marks automated mail: %s', async (name, value, isAutomated) => {
  const source = Buffer.from(`From: derya@example.org\r\n${name}: ${value}\r\n\r\nHello`);

  expect((await parseEmail(source)).isAutomated).toBe(isAutomated);
});

test.each([
  ['ISO-8859-9', 'dd70656b2049fefd6b', 'İpek Işık'],
  ['windows-1256', 'e3d1cdc8c7', 'مرحبا'],
])('decodes the charset %s', async (charset, hexBytes, expectedBody) => {
  const header = Buffer.from(`Content-Type: text/plain; charset=${charset}\r\n\r\n`);

  expect((await parseEmail(Buffer.concat([header, Buffer.from(hexBytes, 'hex')]))).body).toBe(expectedBody);
});

test.each([
  ['a trailing quote', 'Yes\n\nAm 02.04.2027 um 18:26 schrieb Shop\n<a@shop.example>:\n\n> Hi', 'Yes'],
  [
    'an Outlook header block',
    'Yes\n-----Original Message-----\nFrom: a@shop.example\nSent: today\nTo: me\n\nHi',
    'Yes',
  ],
  ['a quote above the reply', '> Which size?\nLarge', '> Which size?\nLarge'],
  ['a sentence that introduces a quote', 'Your site says:\n> In stock', 'Your site says:'],
])('separates the history of %s', async (description, text, expectedBody) => {
  expect((await parseFields({ text })).body).toBe(expectedBody);
});

test('takes the text from the HTML of a mail with an attachment and no text part', async () => {
  const attachments = [{ filename: 'order.pdf', content: '%PDF' }];

  const { body } = await parseFields({ text: undefined, html: '<p>Siparişimi iptal edin</p>', attachments });

  expect(body).toBe('Siparişimi iptal edin');
});

test.each([
  [
    'a table',
    '<table><tr><th>Order</th><th>Qty</th></tr><tr><td>1042</td><td>2</td></tr></table>',
    'Order Qty \n1042 2',
  ],
  ['500 nested quotes', `${'<blockquote>'.repeat(500)}Hello`, '> > > > Hello'],
  ['only an image', '<img src="cid:A1-B2">', ''],
  ['an embedded image', `<img src="data:image/png;base64,${'A'.repeat(300000)}">Please cancel`, 'Please cancel'],
  ['a list that the converter cannot number', '<ol type="I" start="10000"><li>Towel</li></ol>', ''],
])('converts HTML with %s to its visible text', async (description, html, expectedBody) => {
  expect((await parseFields({ text: undefined, html })).body).toBe(expectedBody);
});

test('keeps both texts of an HTML part that a plain footer follows', async () => {
  const attachments = [
    { content: 'Unsubscribe', contentType: 'text/plain', contentDisposition: 'inline', filename: false },
  ];

  expect((await parseFields({ text: undefined, html: '<p>Hello</p>', attachments })).body).toBe('Hello\n\nUnsubscribe');
});

test('keeps a plain part before the HTML disclaimer that follows it', async () => {
  const attachments = [
    { content: '<p>Confidential</p>', contentType: 'text/html', contentDisposition: 'inline', filename: false },
  ];

  expect((await parseFields({ text: 'Hello', attachments })).body).toBe('Hello\n\nConfidential');
});

test("keeps a web form's From and To fields in the body", async () => {
  const text = 'New enquiry\n\nFrom: derya@example.org\nTo: Sales\nMessage: Where is order 12?';

  expect((await parseFields({ text })).body).toBe(text);
});

test('ignores a Reply-To that names the receiving mailbox', async () => {
  const bytes = await composeMail({ from: 'derya@example.org', replyTo: 'help@shop.example', text: 'Hello' });

  expect((await parseEmail(bytes, 'help@shop.example')).sender.address).toBe('derya@example.org');
});

test("recognizes Exchange's absence notice in any language", async () => {
  const headers = {
    'Auto-Submitted': 'auto-generated',
    'X-MS-Exchange-Generated-Message-Source': 'Mailbox Rules Agent',
  };

  expect((await parseFields({ subject: 'Автоматический ответ', headers })).isNotice).toBe(true);
});

test("keeps a web form's fields in the body", async () => {
  const text = 'New message\n\nFrom: Derya <derya@example.org>\nDate: 3 May\nMessage: Where is order 12?';

  expect((await parseFields({ text })).body).toBe(text);
});

test.each([
  ['<script>alert(1)</script><p onclick="alert(1)">Hi</p>', '<p>Hi</p>'],
  ['<a href="javascript:alert(1)">Hi</a>', '<a>Hi</a>'],
  ['<iframe src="https://tracker.example"></iframe><form><input></form>Hi', 'Hi'],
  ['<meta http-equiv="refresh" content="0;url=https://tracker.example">Hi', 'Hi'],
  [
    '<p style="color:rgb(1,2,3);position:fixed;background:url(//tracker.example)">Hi</p>',
    '<p style="color:rgb(1,2,3)">Hi</p>',
  ],
  ['<div class="gmail_quote">Hi</div>', '<div class="quoted">Hi</div>'],
])('sanitizes %s', async (html, expectedHtml) => {
  expect((await parseFields({ html })).html).toBe(expectedHtml);
});

test('keeps the whole of an overlong text as a file', async () => {
  const text = 'ğ'.repeat(30000);

  const { body, files } = await parseFields({ text });

  expect(body).toHaveLength(20000);
  expect(String(files[0].bytes).trim()).toBe(text);
});
