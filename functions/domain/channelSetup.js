import * as z from 'zod/mini';

import { CHANNEL_SETTING_SCHEMAS } from './channelSettings.js';
import { createRequiredTextSchema } from './schemas.js';

export const OAUTH_CHANNEL_TYPES = ['whatsapp', 'instagram', 'facebook'];
export const OAUTH_RETURN_URL = 'dostika://channel-oauth';
export const GROUP_PERMISSIONS = ['all', 'admins'];
export const MAX_QR_MESSAGE_LENGTH = 140;
export const REGISTRATION_PIN_LENGTH = 6;

export const qrMessageSchema = createRequiredTextSchema(MAX_QR_MESSAGE_LENGTH);

export const registrationPinSchema = z
  .string()
  .check(z.length(REGISTRATION_PIN_LENGTH, 'invalid-pin'), z.regex(/^\d+$/, 'invalid-pin'));

/** Any of the fields that an admin may change. */
export const channelSettingsSchema = z.partial(
  z.strictObject({
    ...CHANNEL_SETTING_SCHEMAS,
    displayName: createRequiredTextSchema(254),
    voiceCalling: z.boolean(),
    groupPermissions: z.enum(GROUP_PERMISSIONS),
  }),
);
