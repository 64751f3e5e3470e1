import * as z from 'zod/mini';

import { MAX_EXTENSION_LENGTH } from './dialStrings.js';
import { createRequiredTextSchema, createTextSchema } from './schemas.js';

export const MAX_OUTCOME_CODES = 50;

const MAX_ICE_URLS = 5;
const MAX_SECRET_LENGTH = 128;
const HOST_PATTERN = '[a-z0-9]([a-z0-9.-]*[a-z0-9])?(:\\d{1,5})?';
const DOMAIN_PATTERN = new RegExp(`^${HOST_PATTERN}$`, 'i');
const WEB_SOCKET_URL_PATTERN = new RegExp(`^wss://${HOST_PATTERN}(/[\\w./~-]*)?$`, 'i');
const ICE_URL_PATTERN = new RegExp(`^(stun|turn)s?:${HOST_PATTERN}(\\?transport=(udp|tcp))?$`);

export function splitIceUrls(iceUrls) {
  return iceUrls.split(/[\s,]+/).filter(Boolean);
}

function areValidIceUrls(iceUrls) {
  const urls = splitIceUrls(iceUrls);
  return urls.length <= MAX_ICE_URLS && urls.every((url) => ICE_URL_PATTERN.test(url));
}

const secretSchema = z.string().check(z.maxLength(MAX_SECRET_LENGTH, 'too-long'));

/** `iceUrls` has one URL a line. An empty `turnPassword` keeps the stored one. */
export const phoneSystemSchema = z.strictObject({
  webSocketUrl: createRequiredTextSchema(200).check(z.regex(WEB_SOCKET_URL_PATTERN, 'invalid-pbx-address')),
  domain: createRequiredTextSchema(200).check(z.regex(DOMAIN_PATTERN, 'invalid-sip-domain')),
  iceUrls: z.prefault(createTextSchema(500).check(z.refine(areValidIceUrls, 'invalid-ice-urls')), ''),
  turnUsername: z.prefault(createTextSchema(MAX_SECRET_LENGTH), ''),
  turnPassword: z.prefault(secretSchema, ''),
});

export const sipAccountSchema = z.strictObject({
  extension: createRequiredTextSchema(MAX_EXTENSION_LENGTH).check(z.regex(/^\d+$/, 'invalid-extension')),
  password: secretSchema.check(z.minLength(1, 'required')),
});

export const outcomeLabelSchema = createRequiredTextSchema(40);

export const pbxEventSchema = z.object({
  event: z.enum(['ringing', 'cancelled', 'timeout', 'answered']),
  callId: createRequiredTextSchema(256),
  extension: createRequiredTextSchema(MAX_EXTENSION_LENGTH),
  from: z.prefault(createTextSchema(256), ''),
});
