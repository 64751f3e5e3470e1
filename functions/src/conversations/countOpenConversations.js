export async function countOpenConversations(workspaceRef, userId) {
  const snapshot = await workspaceRef
    .collection('conversations')
    .where('assigneeId', '==', userId)
    .where('status', '==', 'assigned')
    .count()
    .get();
  return snapshot.data().count;
}
