import RecordLoadScreen from '../../../components/RecordLoadScreen';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import CallDetails from '../components/CallDetails';

export default function CallScreen({ route }) {
  const query = useLiveDocument('calls', route.params.callId);
  return query.document ? <CallDetails call={query.document} /> : <RecordLoadScreen query={query} />;
}
