export const NOTIFICATION_ICONS = {
  newMessage: 'chatbubble-outline',
  newConversation: 'file-tray-outline',
  transfer: 'arrow-redo-outline',
  failedReply: 'alert-circle-outline',
  mention: 'at-outline',
  missedCall: 'call-outline',
  ticket: 'ticket-outline',
  teamMessage: 'chatbox-outline',
  channelError: 'warning-outline',
  templateReview: 'reader-outline',
};
