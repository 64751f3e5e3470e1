import { mailAccountSchema } from '@dostika/domain/channelSettings';

/** The fake SMTP server and mailbox accept every other password. */
export const REFUSED_MAIL_PASSWORD = 'wrong-password';

export function createFakeMailAccount(address) {
  return mailAccountSchema.parse({
    address,
    senderName: 'Kumsal Store',
    username: address,
    password: 'development-mail-password',
    smtpHost: 'smtp.kumsal.example',
    smtpPort: 465,
    imapHost: 'imap.kumsal.example',
    imapPort: 993,
  });
}
