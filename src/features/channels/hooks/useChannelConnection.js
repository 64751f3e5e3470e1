import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { requestChannelGrant } from '../../../store/channels/channelThunks';
import { runOperation } from '../../../store/operations/runOperation';

/** `runAction({ type })` starts connecting a new account, and `runAction(channel)` reconnects a channel. */
export function useChannelConnection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function startConnection({ id: channelId, type, externalAccountId }) {
    if (type === 'email') {
      navigation.navigate('MailAccount', { channelId });
    } else if (type !== 'livechat') {
      const grantId = await dispatch(requestChannelGrant(type));
      navigation.navigate('ChooseAccount', { type, grantId, externalAccountId });
    } else if (channelId) {
      await dispatch(runOperation('reconnectLiveChat', { channelId }));
    } else {
      navigation.navigate('ConnectLiveChat');
    }
  }
  return useAsyncAction(startConnection, { isErrorInline: true });
}
