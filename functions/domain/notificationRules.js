import { hasMinimumRole } from './roles.js';

const MINIMUM_ROLES_BY_KIND = {
  newMessage: 'agent',
  newConversation: 'agent',
  transfer: 'agent',
  failedReply: 'agent',
  mention: 'agent',
  missedCall: 'agent',
  ticket: 'agent',
  teamMessage: 'agent',
  channelError: 'admin',
  templateReview: 'admin',
};

// Every other kind concerns the recipient's own work.
const QUEUE_KINDS = ['newConversation'];

export function listNotificationKinds(role) {
  return Object.keys(MINIMUM_ROLES_BY_KIND).filter((kind) => hasMinimumRole(role, MINIMUM_ROLES_BY_KIND[kind]));
}

export function getNotificationPreferences(user) {
  return { mutedKinds: [], shouldHidePreviews: false, ...user?.notificationPreferences };
}

export function shouldNotifyUser(user, { kind, actorId }) {
  if (user.id === actorId || user.status !== 'active' || getNotificationPreferences(user).mutedKinds.includes(kind)) {
    return false;
  }

  return QUEUE_KINDS.includes(kind) ? user.availability === 'available' : user.availability !== 'offline';
}
