import { createSessionCaller } from '../../../dev/seed/inProcessCalls.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { dispatchOperation } from './dispatchOperation.js';
import { OPERATIONS_BY_NAME } from './operationTable.js';

const ALLOWED_CALLERS_BY_ACCESS = {
  public: ['signedOut', 'passwordOnly', 'otherWorkspace', 'agent', 'supervisor', 'admin'],
  signInStep: ['passwordOnly', 'otherWorkspace', 'agent', 'supervisor', 'admin'],
  agent: ['agent', 'supervisor', 'admin'],
  supervisor: ['supervisor', 'admin'],
  admin: ['admin'],
};

const OPERATION_NAMES_BY_ACCESS = {
  public: ['acceptInvitation', 'getInvitation'],
  signInStep: ['getSignInState', 'redeemMfaResetCode', 'verifyRecoveryCode', 'verifyTotpCode'],
  agent: [
    'addConversationNote',
    'addTicketComment',
    'claimDevice',
    'closeConversation',
    'confirmRecoveryCodes',
    'createAttachmentLink',
    'createCompany',
    'createContact',
    'createTeamGroup',
    'createTicket',
    'getCallerDetails',
    'getDeploymentCapabilities',
    'getEmailHtml',
    'getOpenConversationCounts',
    'getSipCredentials',
    'leaveTeamGroup',
    'listTimelineEntries',
    'markConversationRead',
    'markTeamThreadRead',
    'moderateComment',
    'muteTeamThread',
    'openDirectThread',
    'recordMissedCall',
    'releaseConversation',
    'reopenConversation',
    'replyToComment',
    'retryAttachmentDownload',
    'retryMessage',
    'searchRecords',
    'searchWorkspace',
    'sendMessage',
    'sendTeamMessage',
    'startConversation',
    'startEmailConversation',
    'suggestReply',
    'takeOverConversation',
    'transferConversation',
    'translateDraft',
    'translateMessage',
    'updateCompany',
    'updateContact',
    'updateTeamGroup',
    'updateTicket',
  ],
  supervisor: [
    'deleteSavedReply',
    'getTeamStatistics',
    'getTeamWorkload',
    'mergeContacts',
    'saveSavedReply',
    'transferAllConversations',
  ],
  admin: [
    'changeUserRole',
    'connectGrantedAccount',
    'connectLiveChat',
    'connectMailAccount',
    'createArticle',
    'createOutcomeCode',
    'deactivateUser',
    'deleteArticle',
    'deleteCompany',
    'deleteContact',
    'deleteTeam',
    'deleteTemplate',
    'discardTemplateChanges',
    'disconnectChannel',
    'exportContacts',
    'getPhoneSystem',
    'importContacts',
    'inviteUsers',
    'listGrantedAccounts',
    'listInvitations',
    'listTimeZones',
    'reactivateUser',
    'reconnectLiveChat',
    'removeSipPassword',
    'resendInvitation',
    'resetUserMfa',
    'revokeInvitation',
    'rotatePbxSecret',
    'saveChannelQrCode',
    'savePhoneSystem',
    'saveSipAccount',
    'saveTeam',
    'saveTemplateDraft',
    'signOutUser',
    'startChannelOAuth',
    'submitTemplate',
    'syncTemplates',
    'updateArticle',
    'updateChannelSettings',
    'updateOutcomeCode',
    'updateUser',
    'updateWorkspace',
  ],
};

const ACCESS_CASES = Object.entries(OPERATION_NAMES_BY_ACCESS).flatMap(([access, names]) =>
  names.map((name) => [name, access]),
);

const backend = setUpBackend();
let callersByName;

beforeAll(async () => {
  const [{ agent, supervisor, admin }, otherWorkspace] = await Promise.all([
    backend.createWorkspace(),
    backend.createWorkspace(),
  ]);
  callersByName = {
    signedOut: undefined,
    passwordOnly: { uid: admin.id, token: { firebase: { sign_in_provider: 'password' } } },
    // An operation takes its workspace from the token, so this token names a workspace that its user is not in.
    otherWorkspace: createSessionCaller({ ...otherWorkspace.admin, workspaceId: admin.workspaceId }),
    agent: createSessionCaller(agent),
    supervisor: createSessionCaller(supervisor),
    admin: createSessionCaller(admin),
  };
});

// Input is validated only after authorization, so `invalid-argument` means that the caller was allowed.
async function listAllowedCallers(operationName) {
  const callerNames = Object.keys(callersByName);
  const results = await Promise.allSettled(
    callerNames.map((name) =>
      dispatchOperation(backend.services, {
        auth: callersByName[name],
        data: { operationName, input: { unknownField: true } },
      }),
    ),
  );
  return callerNames.filter((name, index) => results[index].reason.code === 'invalid-argument');
}

test('the table lists every operation', () => {
  expect(ACCESS_CASES.map(([name]) => name).sort()).toEqual([...OPERATIONS_BY_NAME.keys()].sort());
});

test.each(ACCESS_CASES)('%s needs %s access', async (operationName, access) => {
  expect(await listAllowedCallers(operationName)).toEqual(ALLOWED_CALLERS_BY_ACCESS[access]);
});
