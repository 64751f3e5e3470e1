import { convertToRequestError } from '../../services/RequestError';
import { assertOnline } from '../operations/runOperation';
import { closeConversation, transferConversation } from './conversationThunks';

// Each thunk returns its failures as `[{ conversation, error }]`.

// One at a time, because a team's next assignee depends on the previous transfer.
function runForEachConversation(conversations, createRequest) {
  return async (dispatch, getState) => {
    assertOnline(getState());
    const failures = [];
    for (const conversation of conversations) {
      try {
        await dispatch(createRequest(conversation));
      } catch (error) {
        failures.push({ conversation, error: convertToRequestError(error) });
      }
    }
    return failures;
  };
}

export function closeConversations(conversations, tag) {
  return runForEachConversation(conversations, (conversation) => closeConversation(conversation, tag));
}

/** `target` is `{ userId or teamId, note }`. A conversation that `userId` already holds is skipped. */
export function transferConversations(conversations, target) {
  return runForEachConversation(
    conversations.filter(({ assigneeId }) => assigneeId !== target.userId),
    ({ id }) => transferConversation({ conversationId: id, ...target }),
  );
}
