import { workspaceSettingsSchema } from '@dostika/domain/administrationSchemas';

export const updateWorkspace = {
  minimumRole: 'admin',
  inputSchema: workspaceSettingsSchema,

  async handleRequest(settings, { workspaceRef }) {
    await workspaceRef.update(settings);
  },
};
