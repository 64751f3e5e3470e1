import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DEFAULT_INBOX_FILTERS, inboxViewChanged, selectInboxView } from '../../../store/inbox/inboxSlice';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { selectChannelTypes } from '../../../store/workspace/workspaceSelectors';

/** Returns the EmptyState props for the current tab, filters and role. */
export function useInboxEmptyState() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { tab, channelType, status } = useSelector(selectInboxView);
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const hasChannels = useSelector((state) => selectChannelTypes(state).length > 0);

  const isFiltered =
    channelType !== DEFAULT_INBOX_FILTERS.channelType ||
    (tab !== 'unassigned' && status !== DEFAULT_INBOX_FILTERS.status);
  if (isFiltered) {
    return {
      icon: 'funnel-outline',
      title: t('inbox.noResultsTitle'),
      message: t('inbox.noResultsMessage'),
      action: { label: t('inbox.clearFilters'), onPress: () => dispatch(inboxViewChanged(DEFAULT_INBOX_FILTERS)) },
    };
  }

  const emptyState = { icon: 'chatbubbles-outline', title: t('inbox.emptyTitle') };
  if (isAdmin && !hasChannels) {
    const action = { label: t('channelSetup.connect'), onPress: () => navigation.navigate('ConnectChannel') };
    return { ...emptyState, message: t('inbox.connectChannelHint'), action };
  }
  if (tab === 'mine') {
    const action = {
      label: t('inbox.viewUnassigned'),
      onPress: () => dispatch(inboxViewChanged({ tab: 'unassigned' })),
    };
    return { ...emptyState, message: t('inbox.emptyMineMessage'), action };
  }
  return { ...emptyState, message: t('inbox.emptyQueueMessage') };
}
