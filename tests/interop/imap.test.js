import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';

import { LOOPBACK_HOST } from '../../dev/environment.js';
import { createImapClient } from '../../functions/src/gateways/mail/createImapClient.js';
import { DOVECOT_HOST_NAME, DOVECOT_PORTS, startDovecot } from './imap/startDovecot.js';

const PASSWORD = 'interop-password';
const SOURCE = 'From: derya@example.org\r\nSubject: Order\r\n\r\nSiparişim nerede? أين طلبي\r\n';
const DAY_MS = 24 * 60 * 60 * 1000;
let dovecot;

before(async () => {
  dovecot = await startDovecot(PASSWORD);
});

after(() => dovecot.stopServer());

function openInbox({ username = randomUUID(), password = PASSWORD, security = 'tls', ...endpointFields } = {}) {
  const endpoint = {
    address: LOOPBACK_HOST,
    port: DOVECOT_PORTS[security],
    servername: DOVECOT_HOST_NAME,
    security,
    tlsOptions: { ca: readFileSync(dovecot.certificatePath) },
    ...endpointFields,
  };
  return createImapClient({ resolveEndpoint: () => endpoint }).openInbox({
    imapHost: DOVECOT_HOST_NAME,
    username,
    password,
  });
}

async function openFilledInbox(testContext, { mailCount = 1, security } = {}) {
  const username = randomUUID();
  await (await openInbox({ username })).closeInbox();
  await Promise.all(Array.from({ length: mailCount }, () => dovecot.deliverMail(username, SOURCE)));
  const inbox = await openInbox({ username, security });
  testContext.after(inbox.closeInbox);
  return inbox;
}

async function listUids(inbox, search) {
  return (await inbox.listMails(search)).map(({ uid }) => uid);
}

for (const security of Object.keys(DOVECOT_PORTS)) {
  test(`reads a mail unchanged over ${security}`, async (testContext) => {
    const inbox = await openFilledInbox(testContext, { security });

    const [{ uid, size }] = await inbox.listMails({ uid: '1:*' });

    assert.equal(String(await inbox.readMail(uid, size)), SOURCE);
  });
}

test('lists the mails after a UID', async (testContext) => {
  assert.deepEqual(await listUids(await openFilledInbox(testContext, { mailCount: 3 }), { uid: '2:*' }), [2, 3]);
});

test('a range beyond the last UID returns the newest mail, as the fake mailbox does', async (testContext) => {
  const inbox = await openFilledInbox(testContext);

  assert.deepEqual(await listUids(inbox, { uid: `${inbox.uidNext}:*` }), [1]);
});

test('an empty inbox lists nothing', async (testContext) => {
  assert.deepEqual(await listUids(await openFilledInbox(testContext, { mailCount: 0 }), { uid: '1:*' }), []);
});

test('finds mail by date', async (testContext) => {
  assert.deepEqual(await listUids(await openFilledInbox(testContext), { since: new Date(Date.now() - DAY_MS) }), [1]);
});

test('reads no more than maxBytes', async (testContext) => {
  const inbox = await openFilledInbox(testContext);

  assert.equal(String(await inbox.readMail(1, 5)), 'From:');
});

test('a mail that no longer exists reads as null', async (testContext) => {
  const inbox = await openFilledInbox(testContext);

  assert.equal(await inbox.readMail(7, 5), null);
});

test('refuses an untrusted certificate', async () => {
  await assert.rejects(openInbox({ tlsOptions: undefined }), { reason: 'mail-tls-failed' });
});

test("refuses another host's certificate", async () => {
  await assert.rejects(openInbox({ security: 'starttls', servername: 'other.test' }), { reason: 'mail-tls-failed' });
});

test('reports a wrong password', async () => {
  await assert.rejects(openInbox({ password: 'wrong' }), { reason: 'channel-unauthorized' });
});
