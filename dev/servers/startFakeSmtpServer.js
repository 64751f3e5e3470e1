import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../environment.js';
import { REFUSED_MAIL_PASSWORD } from '../fakes/mail/fakeMailAccounts.js';

const REFUSAL_CODES_BY_LOCAL_PART = { unknown: 550, busy: 451 };

function describeMail({ subject, text, html, headerLines, attachments }, envelope) {
  return {
    recipients: envelope.rcptTo.map(({ address }) => address),
    subject,
    text,
    html,
    headers: Object.fromEntries(
      headerLines.map(({ key, line }) => [
        key,
        line
          .slice(key.length + 1)
          .replace(/\s+/g, ' ')
          .trim(),
      ]),
    ),
    attachments: attachments.map(({ filename, contentType, size }) => ({ name: filename, mime: contentType, size })),
  };
}

/**
 * Records each mail and delivers none. It refuses the recipient `unknown@…` permanently and `busy@…` temporarily.
 * Without a `port`, the operating system chooses one.
 */
export async function startFakeSmtpServer({ port = 0 } = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, finishCommand) {
      finishCommand(password === REFUSED_MAIL_PASSWORD ? new Error('Invalid password') : null, { user: username });
    },
    onRcptTo({ address }, session, finishCommand) {
      const responseCode = REFUSAL_CODES_BY_LOCAL_PART[address.split('@')[0]];
      finishCommand(responseCode && Object.assign(new Error('Recipient refused'), { responseCode }));
    },
    onData(stream, { envelope }, finishCommand) {
      simpleParser(stream).then((mail) => {
        mails.push(describeMail(mail, envelope));
        finishCommand();
      }, finishCommand);
    },
  });
  await once(smtpServer.listen(port, LOOPBACK_HOST), 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${smtpServer.server.address().port}`,
    getMails: () => mails,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
