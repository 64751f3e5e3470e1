import Quote from '../../../components/thread/Quote';
import { useUserName } from '../../../hooks/useUserName';

export default function TeamQuote({ message, palette }) {
  return <Quote authorName={useUserName(message.authorId)} message={message} palette={palette} />;
}
