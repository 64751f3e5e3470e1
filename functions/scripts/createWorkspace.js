import { DEFAULT_SLA_TARGET_MINUTES, workspaceSettingsSchema } from '@dostika/domain/administrationSchemas';
import { documentIdSchema, emailSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { provisionWorkspace } from '../src/administration/provisionWorkspace.js';
import { runOperatorCommand } from './runOperatorCommand.js';

const inputSchema = z.extend(workspaceSettingsSchema, { id: documentIdSchema, adminEmail: emailSchema });

await runOperatorCommand(
  ['id', 'name', 'language', 'country', 'time-zone', 'admin-email'],
  async (options, services) => {
    const input = inputSchema.parse({
      id: options.id,
      adminEmail: options['admin-email'],
      name: options.name,
      defaultLanguage: options.language,
      defaultCountry: options.country.toUpperCase(),
      timeZone: options['time-zone'],
      slaTargetMinutes: DEFAULT_SLA_TARGET_MINUTES,
    });
    const code = await provisionWorkspace(services, input);
    return code
      ? `Invitation code for ${input.adminEmail}, valid for 7 days: ${code}`
      : `Workspace ${input.id} already has users. Nothing was changed.`;
  },
);
