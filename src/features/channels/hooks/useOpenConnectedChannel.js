import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useToast';

const FLOW_ROUTE_NAMES = ['ConnectChannel', 'ChooseAccount', 'ConnectLiveChat', 'MailAccount', 'Channel'];

/** Returns a function that replaces the screens of the connection flow with the channel, and `nextRouteName` above it. */
export function useOpenConnectedChannel(nextRouteName) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  return ({ channelId }) => {
    showToast(t('channelSetup.connected'));
    if (!navigation.isFocused()) {
      return;
    }
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !FLOW_ROUTE_NAMES.includes(name)),
        ...['Channel', nextRouteName].filter(Boolean).map((name) => ({ name, params: { channelId } })),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
