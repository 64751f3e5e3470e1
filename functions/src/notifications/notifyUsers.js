import { getNotificationPreferences, shouldNotifyUser } from '@dostika/domain/notificationRules';
import pMap from 'p-map';

import { getDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';

const SEND_CONCURRENCY = 25;

/**
 * Notifies those of `users` whose availability and preferences allow it. Call it from a job handler.
 *
 * `notification` is `{ kind, recordId, route, actorId?, preview?, createText(language) }`. A user sees one notification
 * per `recordId`, and a tap opens `route`, which is `{ name, params }`. `createText` returns `{ title, body }`.
 * `preview`, the text that someone wrote, replaces that body unless the user hides previews.
 */
export async function notifyUsers({ gateways, workspaceRef, jobId, getNow }, users, notification) {
  const { kind, recordId, route, preview, createText } = notification;

  function notifyUser(user) {
    const { title, body } = createText(user.language);
    const shouldShowPreview = preview && !getNotificationPreferences(user).shouldHidePreviews;
    const text = { title, body: shouldShowPreview ? preview : body };
    return gateways.push.send(user.id, {
      workspaceId: workspaceRef.id,
      eventId: jobId,
      kind,
      recordId,
      route,
      ...text,
      at: getNow(),
    });
  }

  const recipients = users.filter((user) => shouldNotifyUser(user, notification));
  await pMap(recipients, notifyUser, { concurrency: SEND_CONCURRENCY, stopOnError: false });
}

/** Like `notifyUsers`. Null and repeated ids are skipped. */
export async function notifyUsersById(context, userIds, notification) {
  const distinctIds = [...new Set(userIds)].filter(Boolean);
  const users = await Promise.all(distinctIds.map((userId) => getDocument(getUserRef(context.workspaceRef, userId))));
  await notifyUsers(context, users.filter(Boolean), notification);
}
