const HOUR = 60;
const DAY = 24 * HOUR;

const ELIF = { name: 'Elif Şahin', waId: '905327418520' };

/**
 * Each step happened `minutesAgo`. It is a customer's `body` or `content`, or, with `memberId`, that member's `reply`
 * or `operationName` with `input`.
 */
export const WHATSAPP_CONVERSATIONS = [
  {
    customer: ELIF,
    steps: [
      { minutesAgo: DAY + 40, body: 'Hi! Do you gift wrap orders?' },
      { minutesAgo: DAY + 38, memberId: 'kerem', operationName: 'takeOverConversation' },
      { minutesAgo: DAY + 37, memberId: 'kerem', reply: 'We do, and it is *free*. Just tick the box at checkout.' },
      { minutesAgo: 20, body: 'Hello! My order 58214 still shows as “preparing”.' },
      {
        minutesAgo: 19,
        memberId: 'kerem',
        operationName: 'transferConversation',
        input: { userId: 'deniz', note: 'It leaves with the 17:00 courier.' },
      },
      { minutesAgo: 18, memberId: 'deniz', reply: 'Hi Elif, let me check that with our warehouse right away.' },
      {
        minutesAgo: 9,
        memberId: 'deniz',
        reply: 'Good news: it ships *today*. Follow it at https://kumsal.example/track',
      },
      { minutesAgo: 3, body: 'Wonderful, thank you 🙏' },
      { minutesAgo: 2, body: 'Could it arrive before Friday?' },
    ],
  },
  {
    customer: { name: 'Dilnoza Karimova', waId: '998901234567' },
    steps: [
      { minutesAgo: 70, body: 'Assalomu alaykum. I returned the robe last week.' },
      { minutesAgo: 66, memberId: 'deniz', operationName: 'takeOverConversation' },
      { minutesAgo: 49, memberId: 'deniz', reply: 'Your refund is on its way.' },
    ],
  },
  {
    customer: { name: 'Mateo Álvarez', waId: '34612345678' },
    steps: [
      {
        minutesAgo: 102,
        content: {
          type: 'order',
          order: {
            catalog_id: '77001',
            text: 'Can you deliver these to our shop?',
            product_items: [
              { product_retailer_id: 'TOWEL-SAND', quantity: 6, item_price: 24, currency: 'EUR' },
              { product_retailer_id: 'THROW-INDIGO', quantity: 1, item_price: 89.5, currency: 'EUR' },
            ],
          },
        },
      },
      {
        minutesAgo: 101,
        content: {
          type: 'location',
          location: {
            latitude: 39.4699,
            longitude: -0.3763,
            name: 'Casa Álvarez',
            address: 'Carrer de la Pau 12, València',
          },
        },
      },
      {
        minutesAgo: 100,
        content: {
          type: 'contacts',
          contacts: [{ name: { formatted_name: 'Lucía Álvarez' }, phones: [{ phone: '+34 612 34 56 79' }] }],
        },
      },
      { minutesAgo: 95, memberId: 'deniz', operationName: 'takeOverConversation' },
      {
        minutesAgo: 91,
        memberId: 'deniz',
        reply: 'We ship to Valencia in three days.',
        fault: { statuses: ['delivered'] },
      },
    ],
  },
  {
    customer: { name: 'Burak Öztürk', waId: '905339876543' },
    steps: [
      { minutesAgo: 30 * HOUR, body: 'Can you send me this year’s price list?' },
      { minutesAgo: 30 * HOUR - 2, memberId: 'deniz', operationName: 'takeOverConversation' },
      { minutesAgo: 30 * HOUR - 3, memberId: 'deniz', reply: 'Of course. It is at https://kumsal.example/wholesale' },
    ],
  },
  {
    customer: { name: 'ليلى حداد', waId: '971501234567' },
    steps: [{ minutesAgo: 4, body: 'هل يصل الطلب قبل الجمعة؟' }],
  },
  {
    customer: { name: 'İpek Işık', userId: 'TR.1001' },
    steps: [
      { minutesAgo: 13, body: 'Merhaba' },
      { minutesAgo: 12, body: 'Bornozun S bedeni var mı?' },
    ],
  },
  {
    customer: { name: 'Sofía Herrera', waId: '5215512345678' },
    steps: [{ minutesAgo: 27, body: '¿Hacen envíos a México?' }],
  },
  {
    customer: { groupId: '120363000000000001@g.us' },
    steps: [
      {
        minutesAgo: 8,
        name: 'Murat Şahinoğlu',
        waId: '905421112244',
        body: 'We need 200 towels for the spring season.',
      },
      { minutesAgo: 7, name: 'Zeynep Arslan', waId: '905421112255', body: 'With the hotel logo, like last year.' },
    ],
  },
  {
    customer: { name: 'Oʻktam Yusupov', waId: '998931234567' },
    steps: [
      { minutesAgo: 24, body: 'Salom! Do you have a size chart?' },
      { minutesAgo: 22, memberId: 'kerem', operationName: 'takeOverConversation' },
      { minutesAgo: 21, memberId: 'kerem', reply: 'Here it is: https://kumsal.example/sizes' },
      { minutesAgo: 6, body: 'Thanks. I will take the large one.' },
    ],
  },
  {
    customer: { name: 'Rafael Souza', waId: '553188887777' },
    steps: [
      { minutesAgo: 140, body: 'Can I pay by bank transfer?' },
      { minutesAgo: 136, memberId: 'kerem', operationName: 'takeOverConversation' },
      { minutesAgo: 135, memberId: 'kerem', reply: 'Yes. The details are on your invoice.' },
    ],
  },
  {
    customer: { name: 'عمر الخطيب', waId: '962791234567' },
    steps: [
      { minutesAgo: 17, body: 'هل هذا المنتج متوفر؟' },
      { minutesAgo: 15, memberId: 'omar', operationName: 'takeOverConversation' },
      { minutesAgo: 14, memberId: 'omar', reply: 'نعم، متوفر بثلاثة ألوان.' },
    ],
  },
  {
    customer: { name: 'Greta Strauß', waId: '436641234567' },
    steps: [
      { minutesAgo: 45, body: 'We would like to stock your range in Vienna.' },
      { minutesAgo: 41, memberId: 'selin', operationName: 'takeOverConversation' },
      { minutesAgo: 40, memberId: 'selin', reply: 'Lovely! May I call you tomorrow at 10?' },
    ],
  },
  {
    customer: { name: 'Пётр Волков', waId: '79031234567' },
    steps: [
      { minutesAgo: 3 * DAY, body: 'Посылка пришла, спасибо!' },
      { minutesAgo: 3 * DAY - 4, memberId: 'deniz', operationName: 'takeOverConversation' },
      { minutesAgo: 3 * DAY - 5, memberId: 'deniz', reply: 'Пользуйтесь с удовольствием!' },
      { minutesAgo: 3 * DAY - 6, memberId: 'deniz', operationName: 'closeConversation', input: { tag: 'Delivery' } },
    ],
  },
];
