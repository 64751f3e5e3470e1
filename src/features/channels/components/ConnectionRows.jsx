import { OAUTH_CHANNEL_TYPES } from '@dostika/domain/channelSetup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ListRow from '../../../components/ListRow';
import NavigationRow from '../../../components/NavigationRow';
import SectionTitle from '../../../components/SectionTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { runOperation } from '../../../store/operations/runOperation';
import { SPACING } from '../../../theme/metrics';
import { useChannelConnection } from '../hooks/useChannelConnection';

export default function ConnectionRows({ channel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const connection = useChannelConnection();
  const [isConfirming, setIsConfirming] = useState(false);
  const reconnectChannel = () => connection.runAction(channel);

  const disconnection = useAsyncAction(
    async () => {
      await dispatch(runOperation('disconnectChannel', { channelId: channel.id }));
      setIsConfirming(false);
    },
    { isErrorInline: true },
  );

  return (
    <>
      <SectionTitle title={t('channelSetup.connection')} />
      {connection.errorText && <Banner message={connection.errorText} style={styles.error} />}
      {channel.type === 'email' && (
        <NavigationRow icon="server-outline" title={t('mailAccount.title')} onPress={reconnectChannel} />
      )}
      {OAUTH_CHANNEL_TYPES.includes(channel.type) && channel.status === 'connected' && (
        <NavigationRow
          icon="refresh-outline"
          title={t('channelSetup.renew')}
          subtitle={connection.isPending ? t('common.loading') : t('channelSetup.renewHint')}
          onPress={reconnectChannel}
        />
      )}
      <ListRow
        isDanger
        icon="unlink-outline"
        title={t('channelSetup.disconnect')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="unlink-outline"
          title={t('channelSetup.disconnectTitle')}
          message={t('channelSetup.disconnectMessage')}
          confirmLabel={t('channelSetup.disconnectConfirm')}
          isPending={disconnection.isPending}
          errorText={disconnection.errorText}
          onConfirm={disconnection.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.lg },
});
