import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import IconButton from '../../../components/IconButton';
import LoadState from '../../../components/LoadState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToast } from '../../../hooks/useToast';
import { isolateText } from '../../../i18n/textDirection';
import { runOperation } from '../../../store/operations/runOperation';
import { CHANNELS_QUERY } from '../../../store/workspace/workspaceQueries';
import TemplateList from '../components/TemplateList';

export default function TemplatesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const channelsQuery = useLiveQuery(CHANNELS_QUERY);
  const channels = channelsQuery.documents.filter(({ type }) => type === 'whatsapp');
  const defaultChannel = channels.find(({ status }) => status !== 'disconnected') ?? channels[0];
  const channelId = params?.channelId ?? defaultChannel?.id;

  const synchronization = useAsyncAction(async () => {
    await dispatch(runOperation('syncTemplates', { channelId }));
    showToast(t('templates.synced'));
  });

  const noChannelState = {
    icon: 'logo-whatsapp',
    title: t('templates.noChannelTitle'),
    message: t('templates.noChannelMessage'),
    action: { label: t('channelSetup.connect'), onPress: () => navigation.navigate('ConnectChannel') },
  };
  return (
    <Screen>
      <ScreenHeader
        title={t('templates.title')}
        actions={
          channelId && (
            <IconButton
              icon="sync-outline"
              label={t('templates.sync')}
              isPending={synchronization.isPending}
              onPress={synchronization.runAction}
            />
          )
        }
        onBack={navigation.goBack}
      />
      {channels.length > 1 && (
        <ChipRow>
          {channels.map(({ id, displayName, accountLabel }) => (
            <Chip
              key={id}
              // Numbers of one business share its name.
              label={accountLabel ? `${displayName} · ${isolateText(accountLabel)}` : displayName}
              isActive={id === channelId}
              onPress={() => navigation.setParams({ channelId: id })}
            />
          ))}
        </ChipRow>
      )}
      {channelId ? (
        <TemplateList key={channelId} channelId={channelId} synchronization={synchronization} />
      ) : (
        <LoadState query={channelsQuery} emptyState={noChannelState} />
      )}
    </Screen>
  );
}
