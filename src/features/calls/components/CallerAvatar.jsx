import Avatar from '../../../components/Avatar';

export default function CallerAvatar({ call, size }) {
  return <Avatar id={call.contactId ?? call.number} name={call.contactName ?? ''} size={size} />;
}
