import {
  ACCOUNT_WITHOUT_WORKSPACE,
  DEMO_CHANNELS,
  DEMO_MEMBERS,
  DEMO_TEAMS,
  EMPTY_WORKSPACE_ADMIN,
} from './demoAccounts.js';
import { seedTemplates } from './demoTemplates.js';
import { createAccount, createChannel, createMember, createMembers, createTeam, createWorkspace } from './factories.js';
import { runPendingJobs } from './inProcessCalls.js';
import { MEDIA_CONVERSATIONS } from './mediaConversations.js';
import { seedCalls } from './seedCalls.js';
import { seedChannels } from './seedChannels.js';
import { seedConversation } from './seedConversation.js';
import { seedRecords } from './seedRecords.js';
import { seedSavedReplies } from './seedSavedReplies.js';
import { seedStatistics } from './seedStatistics.js';
import { seedTeamwork } from './seedTeamwork.js';
import { WHATSAPP_CONVERSATIONS } from './whatsappConversations.js';

export const DEMO_WORKSPACE_ID = 'kumsal';

function describeAccount({ id, email, password, totpSecret, role, workspaceId }, description) {
  return { userId: id, email, password, totpSecret, role, workspaceId, description };
}

async function seedShop({ urls, services, fakeMeta, language }) {
  const workspaceRef = await createWorkspace(services, { id: DEMO_WORKSPACE_ID, name: 'Kumsal Store' });
  const memberFieldsList = DEMO_MEMBERS.map((member) => ({ ...member, language }));
  const members = await createMembers(services, workspaceRef, memberFieldsList);
  const channels = await Promise.all(DEMO_CHANNELS.map((channel) => createChannel(services, workspaceRef, channel)));
  const membersById = Object.fromEntries(members.map((member) => [member.id, member]));

  for (const { memberIds, ...team } of DEMO_TEAMS) {
    await createTeam(workspaceRef, { ...team, members: memberIds.map((id) => membersById[id]) });
  }
  const channel = channels.find(({ type }) => type === 'whatsapp');
  await seedTemplates(workspaceRef, channel, fakeMeta);
  for (const conversation of [...WHATSAPP_CONVERSATIONS, ...MEDIA_CONVERSATIONS]) {
    await seedConversation({ services, fakeMeta, workspaceRef, channel, membersById }, conversation);
  }
  await seedChannels({ services, fakeMeta, consoleUrl: urls.consoleUrl, workspaceRef, channels, membersById });
  await seedRecords({ services, workspaceRef, membersById });
  await seedTeamwork({ services, workspaceRef, membersById });
  await runPendingJobs(services, workspaceRef);
  await seedCalls({ services, workspaceRef, membersById });
  await Promise.all([seedSavedReplies({ services, membersById }), seedStatistics({ services, workspaceRef })]);
  return { workspaceRef, members, channels };
}

export async function seedDemoData({ urls, services, fakeMeta, language = 'en' }) {
  // The shop includes a refused reply and an expired video on purpose, and the handlers warn about each.
  const logger = { ...services.logger, warn: () => {} };
  const { workspaceRef, members, channels } = await seedShop({
    urls,
    services: { ...services, logger },
    fakeMeta,
    language,
  });
  const accountWithoutWorkspace = await createAccount(services, ACCOUNT_WITHOUT_WORKSPACE);
  const emptyWorkspaceRef = await createWorkspace(services, { id: 'atolye', name: 'Atölye Mira' });
  const emptyWorkspaceAdmin = await createMember(services, emptyWorkspaceRef, { ...EMPTY_WORKSPACE_ADMIN, language });

  return {
    workspaceId: workspaceRef.id,
    accounts: [
      ...members.map((member) =>
        describeAccount(member, member.mfaEnrolled ? member.role : `${member.role}, not enrolled`),
      ),
      describeAccount(accountWithoutWorkspace, 'no workspace'),
      describeAccount(emptyWorkspaceAdmin, 'admin, empty workspace'),
    ],
    channels: channels.map(({ id, type, externalAccountId, businessAccountId }) => ({
      id,
      type,
      externalAccountId,
      ...(businessAccountId && { businessAccountId }),
    })),
  };
}
