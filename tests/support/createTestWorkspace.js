import { randomInt } from 'node:crypto';

import { listRecordedPushes } from '../../dev/fakes/createFakePushGateway.js';
import { createChannel, createMembers, createWorkspace } from '../../dev/seed/factories.js';
import { runOperationInProcess, runPendingJobs, storeWhatsappMessage } from '../../dev/seed/inProcessCalls.js';
import { decodeSnapshot, getDocument } from '../../functions/src/database/documents.js';

export function createWaId() {
  return `90532${randomInt(1000000, 9999999)}`;
}

/** Creates a workspace with one member of each role, a second agent and a WhatsApp channel. */
export async function createTestWorkspace(services, workspaceFields) {
  const workspaceRef = await createWorkspace(services, workspaceFields);
  const [agent, otherAgent, supervisor, admin] = await createMembers(services, workspaceRef, [
    { name: 'Ada Agent', extension: '1001' },
    { name: 'Bora Agent', extension: '1002' },
    { name: 'Sena Supervisor', role: 'supervisor', extension: '1003' },
    { name: 'Derin Admin', role: 'admin', extension: '1004' },
  ]);
  const channel = await createChannel(services, workspaceRef);

  function runOperationAs(member, operationName, input) {
    return runOperationInProcess(services, member, operationName, input);
  }

  function readDocument(documentPath) {
    return getDocument(services.firestore.doc(`${workspaceRef.path}/${documentPath}`));
  }

  async function listDocuments(collectionPath) {
    return (await workspaceRef.collection(collectionPath).get()).docs.map(decodeSnapshot);
  }

  async function listMessages(conversationId) {
    const messages = await listDocuments(`conversations/${conversationId}/messages`);
    return messages.sort((first, second) => first.at - second.at);
  }

  function receiveMessage(message) {
    return storeWhatsappMessage(services, { workspaceRef, channel }, message);
  }

  /** Returns a new customer's conversation, with `customer` for further calls of `receiveMessage`. */
  async function createConversation({ assignee, name = 'Elif Şahin', waId = createWaId(), ...message } = {}) {
    const customer = { name, waId };
    const { conversationId } = await receiveMessage({ ...customer, body: 'Where is my order?', ...message });
    if (assignee) {
      await runOperationAs(assignee, 'takeOverConversation', { conversationId });
    }
    return { ...(await readDocument(`conversations/${conversationId}`)), customer };
  }

  return {
    services,
    workspaceRef,
    agent,
    otherAgent,
    supervisor,
    admin,
    channel,
    runPendingJobs: () => runPendingJobs(services, workspaceRef),
    listPushes: () => listRecordedPushes(services.firestore, workspaceRef.id),
    runOperationAs,
    readDocument,
    listDocuments,
    listMessages,
    receiveMessage,
    createConversation,
  };
}
