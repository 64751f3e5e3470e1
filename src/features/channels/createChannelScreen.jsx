import RecordLoadScreen from '../../components/RecordLoadScreen';
import { useLiveDocument } from '../../hooks/useLiveDocument';

/** Returns a screen that loads the route's `channelId` and passes the `channel` to `Content`. */
export function createChannelScreen(Content) {
  return function ChannelLoader({ navigation, route }) {
    const query = useLiveDocument('channels', route.params.channelId);
    return query.document ? (
      <Content channel={query.document} navigation={navigation} />
    ) : (
      <RecordLoadScreen query={query} />
    );
  };
}
