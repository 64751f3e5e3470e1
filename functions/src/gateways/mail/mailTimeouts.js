/** Nodemailer and ImapFlow name these options alike. */
export const MAIL_TIMEOUTS = { connectionTimeout: 10000, greetingTimeout: 10000, socketTimeout: 30000 };
