function getReactionUpdate(message, { authorKey, content, at }) {
  const previousReaction = message.reactions.find((reaction) => reaction.authorKey === authorKey);
  if (previousReaction && previousReaction.at > at) {
    return null;
  }
  // A removal stays as an empty emoji, so that a late delivery of the removed reaction cannot restore it.
  const otherReactions = message.reactions.filter((reaction) => reaction !== previousReaction);
  return { reactions: [...otherReactions, { authorKey, emoji: content.body, at }] };
}

/** Returns the fields of `message` that a reaction, edit or deletion changes, or null when the change is outdated. */
export function getMessageChangeUpdate(message, change) {
  if (message.type === 'deleted') {
    return null;
  }
  switch (change.kind) {
    case 'reaction':
      return getReactionUpdate(message, change);
    case 'edit':
      return change.at >= (message.editedAt ?? 0) ? { body: change.content.body, editedAt: change.at } : null;
    case 'deletion':
      return { type: 'deleted', body: '', attachments: [], details: null, reactions: [], editedAt: null };
    default:
      throw new RangeError(`Unknown message change kind ${change.kind}`);
  }
}
