import { createCalendarItem, MAX_ITEM_TITLE_LENGTH } from '@dostika/domain/calendarItems';
import { getCallbackTaskId } from '@dostika/domain/calls';

import { enqueueOwnerWrite } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';

function enqueueItemWrite({ id, title }, fields) {
  return enqueueOwnerWrite({ collectionPath: 'calendarItems', id, fields, summary: title });
}

/** Queues an item. One without an `id` is new. */
export function saveCalendarItem({ id, ...item }) {
  return (dispatch, getState, { generateId }) => {
    const fields = createCalendarItem({ ...item, ownerId: selectUserId(getState()) });
    return dispatch(enqueueItemWrite({ id: id ?? generateId(), title: item.title }, fields));
  };
}

export function saveCallbackTask({ id, contactId, contactName, number }, { title, start, note }) {
  return saveCalendarItem({
    id: getCallbackTaskId(id),
    kind: 'task',
    title: title.slice(0, MAX_ITEM_TITLE_LENGTH),
    start,
    contactId,
    contactName,
    callbackNumber: number || null,
    reminderMin: 0,
    note,
  });
}

export function setTaskDone(task, done) {
  return enqueueItemWrite(task, { done });
}

export function deleteCalendarItem(item) {
  return enqueueItemWrite(item, null);
}
