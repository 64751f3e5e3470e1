rules_version = '2';

// Anything without a rule is denied. Shared documents change only through server operations.
service cloud.firestore {
  match /databases/{database}/documents {
    match /workspaces/{workspaceId} {
      function getCurrentUser() {
        return get(/databases/$(database)/documents/workspaces/$(workspaceId)/users/$(request.auth.uid)).data;
      }

      // Custom token claims survive every refresh, so sessionVersion is compared with the user document.
      function hasValidSession(user) {
        return user.status == 'active' && user.sessionVersion == request.auth.token.sessionVersion;
      }

      function isMember() {
        return request.auth != null
          && request.auth.token.firebase.sign_in_provider == 'custom'
          && request.auth.token.workspaceId == workspaceId
          && hasValidSession(getCurrentUser());
      }

      function isSupervisorOrAdmin() {
        return isMember() && request.auth.token.role in ['supervisor', 'admin'];
      }

      function isOwner(userId) {
        return isMember() && request.auth.uid == userId;
      }

      function changesOnly(fieldNames) {
        let changedFields = request.resource.data.diff(resource.data).affectedKeys();
        return changedFields.hasOnly(fieldNames.concat(['updatedAt']))
          && (!('updatedAt' in changedFields) || request.resource.data.updatedAt == request.time);
      }

      function hasOnlyFields(fieldNames) {
        return request.resource.data.keys().hasOnly(fieldNames.concat(['updatedAt']))
          && request.resource.data.get('updatedAt', request.time) == request.time;
      }

      function isText(value, maxLength) {
        return value is string && value.size() <= maxLength;
      }

      function isOptionalText(value, maxLength) {
        return value == null || isText(value, maxLength);
      }

      function isDocumentId(value) {
        return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
      }

      allow get: if isMember();

      match /users/{userId} {
        function areValidPreferences(preferences) {
          let mutedKinds = preferences.get('mutedKinds', []);
          return preferences.keys().hasOnly(['mutedKinds', 'shouldHidePreviews'])
            && preferences.get('shouldHidePreviews', false) is bool
            && mutedKinds is list
            && mutedKinds.join(',').matches('[A-Za-z,]{0,500}');
        }

        allow read: if isMember();
        allow update: if isOwner(userId)
          && changesOnly(['availability', 'language', 'notificationPreferences'])
          && areValidPreferences(request.resource.data.get('notificationPreferences', {}))
          && request.resource.data.availability in ['available', 'busy', 'offline']
          && request.resource.data.language in ['tr', 'en', 'de', 'fr', 'ru', 'es', 'ar', 'uz'];

        match /devices/{deviceId} {
          allow read, delete: if isOwner(userId);
          allow create, update: if isOwner(userId)
            && isDocumentId(deviceId)
            && hasOnlyFields(['deviceId', 'platform', 'pushToken', 'voipToken', 'sessionVersion'])
            && request.resource.data.deviceId == deviceId
            && request.resource.data.platform in ['ios', 'android']
            && request.resource.data.sessionVersion == request.auth.token.sessionVersion
            && isOptionalText(request.resource.data.get('pushToken', null), 4096)
            && isOptionalText(request.resource.data.get('voipToken', null), 4096);
        }

        match /notifications/{notificationId} {
          allow read: if isOwner(userId);
          allow update: if isOwner(userId) && changesOnly(['isRead']) && request.resource.data.isRead is bool;
        }
      }

      match /teams/{teamId} {
        allow read: if isMember();
      }

      match /channels/{channelId} {
        allow read: if isMember();
      }

      match /templates/{templateId} {
        allow read: if isMember();
      }

      match /comments/{commentId} {
        allow read: if isMember();
      }

      match /contacts/{contactId} {
        allow read: if isMember();
      }

      match /companies/{companyId} {
        allow read: if isMember();
      }

      match /contactNotes/{noteId} {
        function isValidNote(note) {
          return isText(note.body, 4096) && note.body.size() > 0 && note.createdAt is timestamp;
        }

        allow read: if isMember();
        allow create: if isOwner(request.resource.data.authorId)
          && isDocumentId(noteId)
          && hasOnlyFields(['contactId', 'authorId', 'body', 'createdAt'])
          && isValidNote(request.resource.data)
          && isText(request.resource.data.contactId, 128)
          && exists(/databases/$(database)/documents/workspaces/$(workspaceId)/contacts/$(request.resource.data.contactId));
        allow update: if isOwner(resource.data.authorId) && changesOnly(['body']) && isValidNote(request.resource.data);
        // The outbox repeats a deletion whose response was lost.
        allow delete: if resource == null ? isMember() : isOwner(resource.data.authorId);
      }

      match /tickets/{ticketId} {
        allow read: if isMember();

        match /activity/{activityId} {
          allow read: if isMember();
        }
      }

      match /articles/{articleId} {
        allow read: if isMember();
      }

      match /savedReplies/{replyId} {
        allow read: if isMember();
      }

      match /calendarItems/{itemId} {
        function hasValidEnd(item) {
          return item.kind == 'task'
            ? item.get('end', null) == null
            : item.end > item.start && item.end <= item.start + duration.value(14, 'd');
        }

        function isValidReminder(minutes) {
          return minutes == null || (minutes is int && minutes >= 0 && minutes <= 10080);
        }

        function isValidItem(item) {
          return item.kind in ['appointment', 'task']
            && isText(item.title, 200)
            && item.title.trim().size() > 0
            && item.start is timestamp
            && hasValidEnd(item)
            && item.done is bool
            && isValidReminder(item.reminderMin)
            && isOptionalText(item.get('contactId', null), 128)
            && isText(item.get('contactName', ''), 1000)
            && isOptionalText(item.get('callbackNumber', null), 32)
            && isText(item.get('note', ''), 4096);
        }

        function listItemFields() {
          return ['kind', 'title', 'start', 'end', 'done', 'reminderMin', 'contactId', 'contactName', 'callbackNumber',
            'note'];
        }

        // A new item is opened before the outbox has sent it, and the outbox repeats a deletion whose response was lost.
        allow get, delete: if resource == null ? isMember() : isOwner(resource.data.ownerId);
        allow list: if isOwner(resource.data.ownerId);
        allow create: if isOwner(request.resource.data.ownerId)
          && isDocumentId(itemId)
          && hasOnlyFields(listItemFields().concat(['ownerId']))
          && isValidItem(request.resource.data);
        allow update: if isOwner(resource.data.ownerId)
          && changesOnly(listItemFields())
          && isValidItem(request.resource.data);
      }

      match /teamThreads/{threadId} {
        function getThread() {
          return get(/databases/$(database)/documents/workspaces/$(workspaceId)/teamThreads/$(threadId)).data;
        }

        allow read: if isMember() && request.auth.uid in resource.data.memberIds;

        match /messages/{messageId} {
          allow read: if isMember() && request.auth.uid in getThread().memberIds;
        }
      }

      match /outcomeCodes/{outcomeCodeId} {
        allow read: if isMember();
      }

      match /calls/{callId} {
        function isValidCall(call) {
          return call.direction in ['in', 'out']
            && isOptionalText(call.get('contactId', null), 128)
            && isOptionalText(call.get('contactName', null), 1000)
            && isText(call.number, 32)
            && call.startedAt is timestamp
            && call.durationSec is int
            && call.durationSec >= 0
            && isText(call.note, 4096)
            && call.get('isCallbackPending', false) is bool;
        }

        function isActiveOutcomeCode(outcomeCodeId) {
          return isDocumentId(outcomeCodeId)
            && get(/databases/$(database)/documents/workspaces/$(workspaceId)/outcomeCodes/$(outcomeCodeId)).data.active;
        }

        // Only the server sets `missed`.
        function hasAllowedStatus(call) {
          return call.status == 'ended'
            ? isActiveOutcomeCode(call.outcomeCodeId)
            : call.status in ['ringing', 'active', 'wrapUpPending'] && call.get('outcomeCodeId', null) == null;
        }

        function keepsStatusAndOutcome() {
          return !request.resource.data.diff(resource.data).affectedKeys().hasAny(['status', 'outcomeCodeId']);
        }

        function listChangeableFields() {
          return ['contactId', 'contactName', 'number', 'startedAt', 'durationSec', 'status', 'outcomeCodeId', 'note',
            'isCallbackPending'];
        }

        allow read: if isMember();
        allow create: if isOwner(request.resource.data.userId)
          && isDocumentId(callId)
          && hasOnlyFields(listChangeableFields().concat(['userId', 'direction']))
          && isValidCall(request.resource.data)
          && hasAllowedStatus(request.resource.data);
        allow update: if isOwner(resource.data.userId)
          && changesOnly(listChangeableFields())
          && isValidCall(request.resource.data)
          && (resource.data.status != 'ended' || request.resource.data.status == 'ended')
          && (keepsStatusAndOutcome() || hasAllowedStatus(request.resource.data));
      }

      match /conversations/{conversationId} {
        allow get: if isMember();
        allow list: if isSupervisorOrAdmin()
          || (isMember() && (resource.data.assigneeId == request.auth.uid || resource.data.status == 'unassigned'));

        match /messages/{messageId} {
          allow read: if isMember();
        }
      }
    }
  }
}
