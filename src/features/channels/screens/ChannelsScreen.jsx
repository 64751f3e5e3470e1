import { CHANNEL_TYPES } from '@dostika/domain/channelPolicies';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { CHANNELS_QUERY } from '../../../store/workspace/workspaceQueries';
import ChannelRow from '../components/ChannelRow';
import { getChannelErrorText } from '../getChannelErrorText';

function compareChannels(first, second) {
  return (
    CHANNEL_TYPES.indexOf(first.type) - CHANNEL_TYPES.indexOf(second.type) ||
    first.displayName.localeCompare(second.displayName)
  );
}

export default function ChannelsScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useLiveQuery(CHANNELS_QUERY);
  const connectAction = { label: t('channelSetup.connect'), onPress: () => navigation.navigate('ConnectChannel') };

  function renderChannel({ item: channel }) {
    return (
      <ChannelRow
        channel={channel}
        errorText={getChannelErrorText(t, channel)}
        onPress={() => navigation.navigate('Channel', { channelId: channel.id })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('channelSetup.title')} onBack={navigation.goBack} />
      <QueryList
        query={{ ...query, documents: [...query.documents].sort(compareChannels) }}
        emptyState={{
          icon: 'git-network-outline',
          title: t('channelSetup.emptyTitle'),
          message: t('channelSetup.introduction'),
          action: connectAction,
        }}
        renderItem={renderChannel}
      />
      {query.documents.length > 0 && <FloatingButton icon="add" bottomInset={insets.bottom} {...connectAction} />}
    </Screen>
  );
}
