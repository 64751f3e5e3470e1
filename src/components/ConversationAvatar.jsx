import Avatar from './Avatar';

export default function ConversationAvatar({ conversation, size }) {
  const { id, contactId, contactName, isGroup, channelType } = conversation;
  return (
    <Avatar
      id={contactId ?? id}
      name={contactName}
      icon={isGroup ? 'people' : undefined}
      channelType={channelType}
      size={size}
    />
  );
}
