// The secrets are fixed, so that an authenticator app keeps working across restarts.
export const DEMO_MEMBERS = [
  { id: 'deniz', name: 'Deniz Kaya', role: 'admin', extension: '104', totpSecret: 'DENIZ234DENIZ234DENIZ234DENIZ234' },
  {
    id: 'selin',
    name: 'Selin Demir',
    role: 'supervisor',
    extension: '101',
    totpSecret: 'SELIN234SELIN234SELIN234SELIN234',
  },
  { id: 'kerem', name: 'Kerem Aydın', role: 'agent', extension: '102', totpSecret: 'KEREM234KEREM234KEREM234KEREM234' },
  { id: 'omar', name: 'Omar Haddad', role: 'agent', extension: '103', totpSecret: 'OMAR2345OMAR2345OMAR2345OMAR2345' },
  { id: 'lena', name: 'Lena Fischer', role: 'agent', extension: '105', availability: 'offline', totpSecret: null },
].map((member) => ({ ...member, email: `${member.id}@kumsal.example` }));

export const DEMO_TEAMS = [
  { id: 'support', name: 'Customer care', memberIds: ['kerem', 'omar', 'lena'] },
  { id: 'wholesale', name: 'Wholesale', memberIds: ['selin', 'deniz'] },
];

export const DEMO_CHANNELS = [
  {
    id: 'whatsapp',
    type: 'whatsapp',
    displayName: 'Kumsal Store',
    accountLabel: '+90 212 555 01 00',
    externalAccountId: '100200300400',
    businessAccountId: '500600700800',
  },
  { id: 'instagram', type: 'instagram', displayName: '@kumsal.store', externalAccountId: '178414000000001' },
  { id: 'facebook', type: 'facebook', displayName: 'Kumsal Store', externalAccountId: '104729000000001' },
  { id: 'livechat', type: 'livechat', displayName: 'kumsal.example', externalAccountId: 'kumsal-shop' },
  { id: 'email', type: 'email', displayName: 'hello@kumsal.example', externalAccountId: 'hello@kumsal.example' },
];

export const ACCOUNT_WITHOUT_WORKSPACE = { id: 'guest', email: 'guest@elsewhere.example' };

export const EMPTY_WORKSPACE_ADMIN = {
  id: 'mira',
  name: 'Mira Aksoy',
  email: 'mira@atolye.example',
  role: 'admin',
  extension: '100',
  totpSecret: 'MIRA2345MIRA2345MIRA2345MIRA2345',
};
