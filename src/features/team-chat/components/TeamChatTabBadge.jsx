import { useSelector } from 'react-redux';

import CountBadge from '../../../components/CountBadge';
import { selectUnreadThreadCount } from '../../../store/teamChat/teamChatSelectors';

export default function TeamChatTabBadge() {
  return <CountBadge isSmall count={useSelector(selectUnreadThreadCount)} />;
}
