import CountBadge from '../../../components/CountBadge';
import { useUnreturnedCallCount } from '../hooks/useUnreturnedCallCount';

export default function CallsTabBadge() {
  return <CountBadge isSmall count={useUnreturnedCallCount()} />;
}
