import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { SPACING } from '../../../theme/metrics';
import { getChannelErrorText } from '../getChannelErrorText';
import { useChannelConnection } from '../hooks/useChannelConnection';

/** Says why a channel is not connected, and reconnects it. */
export default function ConnectionNotice({ channel }) {
  const { t } = useTranslation();
  const { runAction, isPending, errorText } = useChannelConnection();
  const reasonText = getChannelErrorText(t, channel);

  return (
    <View style={styles.notice}>
      <Banner tone={reasonText ? 'danger' : 'neutral'} message={reasonText ?? t('channelSetup.disconnectedHint')} />
      {errorText && <Banner message={errorText} />}
      <Button label={t('channelSetup.reconnect')} isPending={isPending} onPress={() => runAction(channel)} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
