import MailComposer from 'nodemailer/lib/mail-composer';

/** Returns the RFC 822 source of a mail with Nodemailer's message `fields`. */
export function composeMail(fields) {
  return new MailComposer({ ...fields, disableFileAccess: true, disableUrlAccess: true }).compile().build();
}
