import * as z from 'zod/mini';

import { splitEmailAddresses } from './administrationSchemas.js';
import { createRequiredTextSchema, createTextSchema } from './schemas.js';

export const MAX_SUBJECT_LENGTH = 300;
export const MAX_CC_COUNT = 20;

const MAX_HTML_LENGTH = 150000;
const REPLY_PREFIX_PATTERN = /^((re|aw|ynt|rép|ответ|رد)\s*:\s*)+/i;

/** Accepts more than `emailSchema`, because a reply must reach whoever wrote, also at an address in another script. */
export const mailboxSchema = createRequiredTextSchema(254).check(
  z.toLowerCase(),
  z.regex(/^[^\s@<>(),;:"]+@([^\s@<>(),;:".]+\.)+[^\s@<>(),;:".]+$/, 'invalid-email'),
);

export const subjectSchema = createRequiredTextSchema(MAX_SUBJECT_LENGTH).check(
  z.overwrite((subject) => subject.replace(/\s+/g, ' ')),
);

const ccSchema = z.array(mailboxSchema).check(z.maxLength(MAX_CC_COUNT));

/** The `email` of `sendMessage`. Without it, the reply goes to the last sender under the thread's subject. */
export const outboundEmailSchema = z.strictObject({
  to: mailboxSchema,
  cc: ccSchema,
  subject: subjectSchema,
  html: createTextSchema(MAX_HTML_LENGTH),
});

export const emailFormSchema = z.object({
  to: mailboxSchema,
  cc: z
    .pipe(z.string(), z.transform(splitEmailAddresses))
    .check(z.refine((addresses) => ccSchema.safeParse(addresses).success, 'invalid-cc')),
  subject: subjectSchema,
});

/** Returns `subject` with exactly one reply prefix. */
export function getReplySubject(subject = '') {
  return `Re: ${subject.replace(REPLY_PREFIX_PATTERN, '')}`.slice(0, MAX_SUBJECT_LENGTH).trim();
}

/** People type a web address without its scheme. */
export const emailLinkSchema = z.object({
  text: createTextSchema(200),
  url: createRequiredTextSchema(2000).check(
    z.overwrite((url) => (url.includes('://') ? url : `https://${url}`)),
    z.regex(/^https?:\/\/[^\s/]+\.[^\s]+$/, 'invalid-link'),
  ),
});
