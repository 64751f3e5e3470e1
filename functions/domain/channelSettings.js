import * as z from 'zod/mini';

import { workspaceSettingsSchema } from './administrationSchemas.js';
import { createRequiredTextSchema, createTextSchema, emailSchema } from './schemas.js';

export const MAX_SHIFT_COUNT = 28;
export const MAX_CLOSED_DATE_COUNT = 100;
export const MAX_AUTOMATIC_TEXT_LENGTH = 1000;
export const MAX_AI_INSTRUCTIONS_LENGTH = 4000;
export const MAX_KEYWORD_COUNT = 200;
export const MAX_KEYWORD_LENGTH = 100;
export const MAX_SIGNATURE_LENGTH = 1000;
export const MAX_ORIGIN_COUNT = 20;
export const COMMENT_FILTER_ACTIONS = ['hide', 'flag'];

const HOST_NAME = '[a-z0-9]([a-z0-9.-]*[a-z0-9])?';
const MAX_PORT = 65535;

function createUniqueListSchema(elementSchema, maxCount) {
  return z.pipe(
    z.array(elementSchema).check(z.maxLength(maxCount, 'too-many')),
    z.transform((elements) => [...new Set(elements)]),
  );
}

// People type a bare domain or paste a page's address. A browser's Origin header has a scheme and no path.
function extractOrigin(text) {
  const [, scheme = 'https://', host] = /^([a-z]+:\/\/)?([^/?#]*)/.exec(text.toLowerCase());
  return `${scheme}${host}`.replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2');
}

const clockTimeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid-time'));
const hostSchema = createRequiredTextSchema(253).check(
  z.toLowerCase(),
  z.regex(new RegExp(`^${HOST_NAME}$`), 'invalid-host'),
);
const portSchema = z.pipe(
  z.coerce.number('invalid-port'),
  z.int('invalid-port').check(z.gte(1, 'invalid-port'), z.lte(MAX_PORT, 'invalid-port')),
);

/** `day` 0 is Sunday. A `close` at or before `open` is on the next day, so 00:00 to 00:00 is the whole day. */
export const shiftSchema = z.strictObject({
  day: z.int().check(z.gte(0), z.lte(6)),
  open: clockTimeSchema,
  close: clockTimeSchema,
});

export const keywordSchema = createRequiredTextSchema(MAX_KEYWORD_LENGTH);

export const originSchema = z
  .pipe(createRequiredTextSchema(300), z.transform(extractOrigin))
  .check(z.refine((origin) => new RegExp(`^https?://${HOST_NAME}(:\\d{1,5})?$`).test(origin), 'invalid-origin'));

/** An empty `greeting` or `awayMessage` is not sent. Empty `allowedOrigins` allow the widget on no site. */
export const CHANNEL_SETTING_SCHEMAS = {
  workingHours: z.array(shiftSchema).check(z.maxLength(MAX_SHIFT_COUNT, 'too-many')),
  closedDates: createUniqueListSchema(z.iso.date('invalid-date'), MAX_CLOSED_DATE_COUNT),
  timeZone: workspaceSettingsSchema.shape.timeZone,
  greeting: createTextSchema(MAX_AUTOMATIC_TEXT_LENGTH),
  awayMessage: createTextSchema(MAX_AUTOMATIC_TEXT_LENGTH),
  aiEnabled: z.boolean(),
  aiInstructions: createTextSchema(MAX_AI_INSTRUCTIONS_LENGTH),
  commentFilter: z.strictObject({
    keywords: createUniqueListSchema(keywordSchema, MAX_KEYWORD_COUNT),
    action: z.enum(COMMENT_FILTER_ACTIONS),
  }),
  signature: createTextSchema(MAX_SIGNATURE_LENGTH),
  allowedOrigins: createUniqueListSchema(originSchema, MAX_ORIGIN_COUNT),
};

/** The settings of a new channel, apart from `timeZone`, which starts as the workspace's. */
export const DEFAULT_CHANNEL_SETTINGS = {
  workingHours: [],
  closedDates: [],
  greeting: '',
  awayMessage: '',
  aiEnabled: false,
  aiInstructions: '',
  commentFilter: { keywords: [], action: 'flag' },
  signature: '',
  allowedOrigins: [],
};

/** Ports 465 and 993 use implicit TLS, and any other port STARTTLS. */
export const mailAccountSchema = z.strictObject({
  address: emailSchema,
  senderName: z.prefault(createTextSchema(80), ''),
  username: createRequiredTextSchema(254),
  password: z.string().check(z.minLength(1, 'required'), z.maxLength(256, 'too-long')),
  smtpHost: hostSchema,
  smtpPort: portSchema,
  imapHost: hostSchema,
  imapPort: portSchema,
});
