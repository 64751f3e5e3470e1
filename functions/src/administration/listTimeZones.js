import * as z from 'zod/mini';

/** Hermes cannot list time zones, and the server is what applies them. */
export const listTimeZones = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({}),

  handleRequest: () => ({ timeZones: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])] }),
};
