import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../environment.js';

/** Accepts and records every mail, and delivers none. Without a `port`, the operating system chooses one. */
export async function startFakeSmtpServer({ port = 0 } = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, finishCommand) {
      simpleParser(stream).then(({ subject, text }) => {
        mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), subject, text });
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
