import { SAMPLE_MEDIA } from './media/sampleMedia.js';

const DAY = 24 * 60;
const FIRST_MAIL_ID = '<order-2041@weber-wohnen.example>';

const INVOICE_MAIL_HTML = `<p>Invoice 2041 has our old address. Could you reissue it with these details?</p>
<table cellpadding="8" style="width: 100%; background-color: #f0f2f5; border-radius: 8px">
<tr><td>Company</td><td><b>Weber Wohnen GmbH</b></td></tr>
<tr><td>Address</td><td><b>Lindenstraße 12, 50674 Köln</b></td></tr>
</table>
<p>Kind regards,<br>Jonas Weber<br><a href="https://weber-wohnen.example">weber-wohnen.example</a></p>
<img src="https://weber-wohnen.example/logo.png" alt="">
<blockquote type="cite">Glad to hear it, Jonas! Your invoice follows today.</blockquote>`;

/** In the format of whatsappConversations.js. A step of an email can add `mail` fields; `phone` joins the contact. */
export const CHANNEL_CONVERSATIONS = [
  {
    channelType: 'email',
    customer: { name: 'Jonas Weber', email: 'jonas@weber-wohnen.example' },
    phone: '+4915123456789',
    steps: [
      {
        minutesAgo: 55,
        body: 'Good morning, the linen tablecloths arrived safely.',
        mail: { subject: 'Order 2041', messageId: FIRST_MAIL_ID },
      },
      { minutesAgo: 52, memberId: 'deniz', operationName: 'takeOverConversation' },
      { minutesAgo: 50, memberId: 'deniz', reply: 'Glad to hear it, Jonas! Your invoice follows today.' },
      {
        minutesAgo: 12,
        body: 'Invoice 2041 has our old address. Could you reissue it to Lindenstraße 12, 50674 Köln?\n\n> Glad to hear it, Jonas! Your invoice follows today.',
        mail: {
          subject: 'Re: Order 2041',
          cc: 'buchhaltung@weber-wohnen.example',
          references: FIRST_MAIL_ID,
          html: INVOICE_MAIL_HTML,
          attachments: [{ filename: 'Rechnung 2041.pdf', content: SAMPLE_MEDIA['sample-document']().bytes }],
        },
      },
    ],
  },
  {
    channelType: 'instagram',
    customer: { name: 'Camille Roux', senderId: '5614879045270001' },
    phone: '+33612345678',
    steps: [
      {
        minutesAgo: 39,
        body: 'Bonjour! I love this indigo throw.',
        message: { reply_to: { story: { id: '9001', url: 'https://instagram.example/stories/9001' } } },
      },
      { minutesAgo: 38, memberId: 'deniz', operationName: 'takeOverConversation' },
      { minutesAgo: 37, body: 'The large one, 180 × 220' },
      { minutesAgo: 36, body: 'Is it back in stock?' },
    ],
  },
  {
    channelType: 'livechat',
    customer: { name: 'Marco Bellini', senderId: 'demo-visitor', email: 'marco@bellini.example' },
    steps: [
      { minutesAgo: 46, body: 'Ciao! Do you ship to Milan?' },
      { minutesAgo: 45, memberId: 'deniz', operationName: 'takeOverConversation' },
      { minutesAgo: 44, memberId: 'deniz', reply: 'We ship to Milan in three days.' },
    ],
  },
  {
    channelType: 'facebook',
    customer: { name: 'Ирина Соколова', senderId: '2000000000000002' },
    phone: '+79161234567',
    steps: [
      { minutesAgo: 180, body: 'Здравствуйте! Есть ли доставка в Казань?' },
      { minutesAgo: 177, memberId: 'deniz', operationName: 'takeOverConversation' },
      { minutesAgo: 174, memberId: 'deniz', reply: 'Да, доставка занимает около недели.', fault: { errorCode: 551 } },
    ],
  },
  {
    channelType: 'facebook',
    customer: { name: 'Hannah Becker', senderId: '2000000000000003' },
    phone: '+4917612345678',
    steps: [
      { minutesAgo: 2 * DAY, body: 'Any news about my replacement?' },
      { minutesAgo: 2 * DAY - 5, memberId: 'deniz', operationName: 'takeOverConversation' },
      {
        minutesAgo: 2 * DAY - 8,
        memberId: 'deniz',
        reply: 'It was sent this morning, Hannah.',
        fault: { statuses: ['sent'] },
      },
    ],
  },
];
