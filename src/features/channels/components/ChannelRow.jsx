import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import StatusPill from '../../../components/StatusPill';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { SPACING } from '../../../theme/metrics';
import ChannelIcon from './ChannelIcon';

const TONES_BY_STATUS = { connected: 'accent', error: 'danger', disconnected: 'neutral' };

export default function ChannelRow({ channel, errorText, onPress }) {
  const { t } = useTranslation();
  const { type, displayName, accountLabel, status } = channel;

  return (
    <Touchable hasHighlight style={styles.row} onPress={onPress}>
      <ChannelIcon type={type} />
      <View style={styles.lines}>
        <View style={styles.heading}>
          <UserText size="title" weight="semibold" numberOfLines={1}>
            {displayName}
          </UserText>
          <StatusPill tone={TONES_BY_STATUS[status]} label={t(`channelSetup.statuses.${status}`)} />
        </View>
        <UserText color="textSecondary" numberOfLines={1}>
          {accountLabel ?? t(`channelTypes.${type}`)}
        </UserText>
        {Boolean(errorText) && (
          <AppText size="label" color="danger">
            {errorText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: 2, justifyContent: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
