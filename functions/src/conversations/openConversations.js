export function queryOpenConversations(workspaceRef, userId) {
  return workspaceRef.collection('conversations').where('assigneeId', '==', userId).where('status', '==', 'assigned');
}

export async function countOpenConversations(workspaceRef, userId) {
  return (await queryOpenConversations(workspaceRef, userId).count().get()).data().count;
}
