import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { findProgram } from '../../../dev/scripts/commands.js';
import { waitUntil } from '../../support/waitUntil.js';

// The tests have a network namespace of their own, in which every port is free.
export const DOVECOT_PORTS = { starttls: 1143, tls: 1993 };
export const DOVECOT_HOST_NAME = 'imap.test';

function createConfiguration(directory, password) {
  return `
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = /dev/stderr
info_log_path = /dev/null
protocols = imap
listen = ${LOOPBACK_HOST}
mail_location = maildir:~/Maildir
auth_failure_delay = 0
ssl_cert = <${directory}/certificate.pem
ssl_key = <${directory}/key.pem
passdb {
  driver = static
  args = password=${password}
}
userdb {
  driver = static
  args = uid=nobody gid=nogroup home=${directory}/%n
}
service imap-login {
  inet_listener imap {
    port = ${DOVECOT_PORTS.starttls}
  }
  inet_listener imaps {
    port = ${DOVECOT_PORTS.tls}
  }
}
`;
}

function createCertificate(directory) {
  const options = ['-newkey', 'rsa:2048', '-nodes', '-keyout', 'key.pem', '-out', 'certificate.pem'];
  execFileSync(findProgram('OpenSSL', ['openssl']), ['req', '-x509', ...options, '-subj', `/CN=${DOVECOT_HOST_NAME}`], {
    cwd: directory,
    stdio: 'ignore',
  });
}

/** Starts Dovecot, which needs root, with a self-signed certificate. Every user name logs in with `password`. */
export async function startDovecot(password) {
  const programPath = findProgram('Dovecot', ['dovecot', '/usr/sbin/dovecot']);
  const directory = await mkdtemp(path.join(tmpdir(), 'dostika-dovecot-'));
  const configurationPath = path.join(directory, 'dovecot.conf');
  // The mail user creates its mailboxes here.
  await chmod(directory, 0o1777);
  await writeFile(configurationPath, createConfiguration(directory, password));
  createCertificate(directory);

  const child = spawn(programPath, ['-F', '-c', configurationPath], { stdio: ['ignore', 'ignore', 'inherit'] });
  const exit = once(child, 'exit');
  await waitUntil(() => child.exitCode !== null || existsSync(path.join(directory, 'run/master.pid')));

  return {
    certificatePath: path.join(directory, 'certificate.pem'),
    /** The user must have logged in once, which creates the mailbox. */
    deliverMail: (userName, source) => writeFile(path.join(directory, userName, 'Maildir/new', randomUUID()), source),
    async stopServer() {
      child.kill();
      await exit;
      await rm(directory, { recursive: true, maxRetries: 3 });
    },
  };
}
