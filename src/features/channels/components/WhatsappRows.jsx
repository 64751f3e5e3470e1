import { GROUP_PERMISSIONS } from '@dostika/domain/channelSetup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import NavigationRow from '../../../components/NavigationRow';
import OptionSheet from '../../../components/OptionSheet';
import SwitchRow from '../../../components/SwitchRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { updateChannelSettings } from '../../../store/channels/channelThunks';
import { selectWorkspace } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';

export default function WhatsappRows({ channel, onOpen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasPbx = useSelector((state) => Boolean(selectWorkspace(state)?.pbx));
  const [isChoosingPermissions, setIsChoosingPermissions] = useState(false);
  const saveSettings = (settings) => dispatch(updateChannelSettings(channel.id, settings));
  const callingChange = useAsyncAction(saveSettings, { isErrorInline: true });
  const permissionChange = useAsyncAction(saveSettings);
  const callingHint = hasPbx ? t('channelSettings.callingHint') : t('channelSettings.callingNeedsPbx');

  return (
    <>
      <NavigationRow icon="reader-outline" title={t('templates.title')} onPress={() => onOpen('Templates')} />
      <NavigationRow icon="qr-code-outline" title={t('channelQr.title')} onPress={() => onOpen('ChannelQrCode')} />
      <SwitchRow
        icon="call-outline"
        title={t('channelSettings.calling')}
        subtitle={callingChange.isPending ? t('channelSettings.saving') : callingHint}
        isOn={channel.voiceCalling}
        isDisabled={callingChange.isPending || (!hasPbx && !channel.voiceCalling)}
        onChange={(voiceCalling) => callingChange.runAction({ voiceCalling })}
      />
      {callingChange.errorText && <Banner message={callingChange.errorText} style={styles.error} />}
      <NavigationRow
        icon="people-outline"
        title={t('channelSettings.groups')}
        subtitle={
          permissionChange.isPending
            ? t('channelSettings.saving')
            : t(`channelSettings.groupPermissions.${channel.groupPermissions}`)
        }
        onPress={() => setIsChoosingPermissions(true)}
      />
      {isChoosingPermissions && (
        <OptionSheet
          title={t('channelSettings.groups')}
          options={GROUP_PERMISSIONS.map((value) => ({ value, label: t(`channelSettings.groupPermissions.${value}`) }))}
          value={channel.groupPermissions}
          onChange={(groupPermissions) => permissionChange.runAction({ groupPermissions })}
          onClose={() => setIsChoosingPermissions(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.lg },
});
