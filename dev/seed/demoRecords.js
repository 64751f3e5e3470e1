// Records refer to a contact by name. A contact with `phones` is new; the others come from the demo conversations.

export const DEMO_COMPANIES = [
  {
    companyId: 'marmara',
    name: 'Marmara Tekstil',
    domain: 'marmara.example',
    notes: 'Wholesale since 2023. Invoices are due in 30 days.',
  },
  { companyId: 'ege', name: 'Ege Butik Otel', domain: 'ege.example' },
  { companyId: 'weber', name: 'Weber Wohnen GmbH', domain: 'weber-wohnen.example' },
  { companyId: 'alvarez', name: 'Casa Álvarez', domain: 'casa-alvarez.example' },
];

export const DEMO_CONTACTS = [
  { name: 'Elif Şahin', emails: ['elif@marmara.example'], companyId: 'marmara', tags: ['VIP', 'Wholesale'] },
  { name: 'Burak Öztürk', emails: ['burak@marmara.example'], companyId: 'marmara' },
  { name: 'Jonas Weber', emails: ['jonas@weber-wohnen.example'], companyId: 'weber', tags: ['Wholesale'] },
  { name: 'Mateo Álvarez', companyId: 'alvarez' },
  {
    name: 'Murat Şahinoğlu',
    phones: [{ number: '0542 111 22 44', country: 'TR' }],
    emails: ['murat@ege.example'],
    companyId: 'ege',
  },
];

export const DEMO_CONTACT_NOTES = [
  { contactName: 'Elif Şahin', authorId: 'selin', hoursAgo: 96, body: 'Prefers calls after 16:00' },
  { contactName: 'Elif Şahin', authorId: 'deniz', hoursAgo: 200, body: 'Send the spring catalogue when it is printed' },
  { contactName: 'Jonas Weber', authorId: 'kerem', hoursAgo: 30, body: 'Needs invoices in German' },
];

/** After its creation, each of a ticket's `steps` is a member's `comment` or `changes`. */
export const DEMO_TICKETS = [
  {
    subject: 'Refund for a returned robe',
    contactName: 'Dilnoza Karimova',
    assigneeId: 'omar',
    hoursAgo: 120,
    steps: [{ memberId: 'omar', changes: { status: 'resolved' } }],
  },
  { subject: 'Catalogue request', contactName: 'Burak Öztürk', priority: 'low', assigneeId: 'omar', hoursAgo: 70 },
  {
    subject: 'Size exchange for a bathrobe',
    contactName: 'Mateo Álvarez',
    assigneeId: 'selin',
    hoursAgo: 50,
    dueInHours: 150,
  },
  {
    subject: 'Late delivery',
    description: 'Order 58214 has shown as “preparing” for three days. The customer needs it before Friday.',
    contactName: 'Elif Şahin',
    priority: 'high',
    assigneeId: 'kerem',
    hoursAgo: 26,
    dueInHours: 50,
    steps: [
      { memberId: 'kerem', comment: 'The warehouse is waiting for one towel set.' },
      { memberId: 'kerem', changes: { status: 'pending' } },
      { memberId: 'selin', comment: 'Send the rest now and waive the second shipping fee.' },
    ],
  },
  {
    subject: 'Wrong billing address',
    description: 'Invoice 2041 shows the old address. Issue a corrected one.',
    contactName: 'Jonas Weber',
    priority: 'urgent',
    assigneeId: 'deniz',
    hoursAgo: 1,
    dueInHours: 3,
  },
  {
    subject: 'Charged twice for one order',
    description: 'Her card statement shows two payments of €84.',
    contactName: 'Camille Roux',
    priority: 'urgent',
    hoursAgo: 6,
    dueInHours: -2,
  },
];
