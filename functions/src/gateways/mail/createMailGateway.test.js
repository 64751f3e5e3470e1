import { createFakeImapClient } from '../../../../dev/fakes/mail/createFakeImapClient.js';
import { createFakeMailAccount, REFUSED_MAIL_PASSWORD } from '../../../../dev/fakes/mail/fakeMailAccounts.js';
import { startFakeSmtpServer } from '../../../../dev/servers/startFakeSmtpServer.js';
import { createImapClient } from './createImapClient.js';
import { createMailGateway } from './createMailGateway.js';
import { createSmtpClient } from './createSmtpClient.js';
import { isPublicAddress, resolvePublicEndpoint } from './resolvePublicEndpoint.js';

const ACCOUNT = createFakeMailAccount('hello@shop.example');

function createResolver(...addresses) {
  return async () => addresses.map((address) => ({ address }));
}

describe('the address guard', () => {
  test.each([
    '127.0.0.1',
    '0.0.0.0',
    '10.1.2.3',
    '172.31.0.1',
    '192.168.1.1',
    '169.254.0.1',
    '100.64.0.1',
    '::1',
    '::',
    'fe80::1',
    'fd00::1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
  ])('%s is not public', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });

  test.each(['203.0.113.7', '172.32.0.1', '2001:db8::1'])('%s is public', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  test('refuses a host when any of its addresses is private', async () => {
    const endpoint = resolvePublicEndpoint({ host: 'mail.example', port: 993 }, createResolver('203.0.113.7', '::1'));

    await expect(endpoint).rejects.toMatchObject({ reason: 'mail-host-not-public' });
  });

  test.each([
    [465, 'tls'],
    [993, 'tls'],
    [587, 'starttls'],
  ])('port %i gets the checked address and %s', async (port, security) => {
    const endpoint = await resolvePublicEndpoint({ host: 'mail.example', port }, createResolver('203.0.113.7'));

    expect(endpoint).toEqual({ address: '203.0.113.7', port, servername: 'mail.example', security });
  });
});

describe('verifyAccount', () => {
  let smtpServer;
  let address;
  let port;

  beforeAll(async () => {
    smtpServer = await startFakeSmtpServer();
    ({ hostname: address, port } = new URL(smtpServer.url));
  });

  afterAll(() => smtpServer.stopServer());

  function createLocalGateway(security) {
    return createMailGateway({
      smtpClient: createSmtpClient({ resolveEndpoint: () => ({ address, port, security }) }),
      imapClient: createFakeImapClient(),
    });
  }

  test('refuses a loopback server by default', async () => {
    const account = { ...ACCOUNT, smtpHost: address, smtpPort: port, imapHost: address, imapPort: port };

    expect(await createMailGateway().verifyAccount(account)).toEqual({
      smtpFailure: 'mail-host-not-public',
      imapFailure: 'mail-host-not-public',
    });
  });

  test('refuses a name that resolves to a loopback server', async () => {
    const options = { resolveEndpoint: ({ host }) => resolvePublicEndpoint({ host, port }, createResolver(address)) };
    const gateway = createMailGateway({ smtpClient: createSmtpClient(options), imapClient: createImapClient(options) });

    expect(await gateway.verifyAccount(ACCOUNT)).toEqual({
      smtpFailure: 'mail-host-not-public',
      imapFailure: 'mail-host-not-public',
    });
  });

  test('refuses a server that does not offer STARTTLS', async () => {
    expect(await createLocalGateway('starttls').verifyAccount(ACCOUNT)).toMatchObject({
      smtpFailure: 'mail-tls-failed',
    });
  });

  test('reports a wrong password', async () => {
    const result = await createLocalGateway('none').verifyAccount({ ...ACCOUNT, password: REFUSED_MAIL_PASSWORD });

    expect(result.smtpFailure).toBe('channel-unauthorized');
  });

  test('reports no failure for a working account', async () => {
    expect(await createLocalGateway('none').verifyAccount(ACCOUNT)).toEqual({ smtpFailure: null, imapFailure: null });
  });
});
