rules_version = '2';

// Anything without a rule is denied. Shared documents change only through server operations.
service cloud.firestore {
  match /databases/{database}/documents {
    match /workspaces/{workspaceId} {
      function getCurrentUser() {
        return get(/databases/$(database)/documents/workspaces/$(workspaceId)/users/$(request.auth.uid)).data;
      }

      // Custom token claims survive every refresh, so sessionVersion is compared with the user document.
      function isMember() {
        return request.auth != null
          && request.auth.token.firebase.sign_in_provider == 'custom'
          && request.auth.token.workspaceId == workspaceId
          && getCurrentUser().status == 'active'
          && getCurrentUser().sessionVersion == request.auth.token.sessionVersion;
      }

      function isSupervisorOrAdmin() {
        return isMember() && request.auth.token.role in ['supervisor', 'admin'];
      }

      function isOwner(userId) {
        return isMember() && request.auth.uid == userId;
      }

      function changesOnly(fieldNames) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
      }

      allow get: if isMember();

      match /users/{userId} {
        allow read: if isMember();
        allow update: if isOwner(userId)
          && changesOnly(['availability', 'language'])
          && request.resource.data.availability in ['available', 'busy', 'offline']
          && request.resource.data.language in ['tr', 'en', 'de', 'fr', 'ru', 'es', 'ar', 'uz'];
      }

      match /teams/{teamId} {
        allow read: if isMember();
      }

      match /channels/{channelId} {
        allow read: if isMember();
      }

      match /contacts/{contactId} {
        allow read: if isMember();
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
