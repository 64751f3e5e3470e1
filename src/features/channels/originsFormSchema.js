import { CHANNEL_SETTING_SCHEMAS } from '@dostika/domain/channelSettings';
import * as z from 'zod/mini';

import { createLinesSchema } from './createLinesSchema';

export const originsFormSchema = z.object({
  allowedOrigins: createLinesSchema(CHANNEL_SETTING_SCHEMAS.allowedOrigins.check(z.minLength(1, 'required')), /[\n,،]/),
});
