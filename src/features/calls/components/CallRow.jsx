import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import CallButton from '../../../components/CallButton';
import { formatCallDuration, getCallerName, getCallKindLabel } from '../../../components/callLabels';
import Icon from '../../../components/Icon';
import { joinLabels } from '../../../components/joinLabels';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import CallerAvatar from './CallerAvatar';

function describeCall(t, call, outcomeLabel) {
  if (call.isCallbackPending) {
    return { color: 'danger', text: joinLabels([t('calls.missed'), t('calls.notCalledBack')]) };
  }
  if (call.status === 'missed') {
    return { color: 'textSecondary', text: t('calls.missed') };
  }
  const duration = formatCallDuration(t, call.durationSec);
  return call.status === 'wrapUpPending'
    ? { color: 'warning', text: joinLabels([duration, t('calls.needsOutcome')]) }
    : { color: 'textSecondary', text: joinLabels([duration, outcomeLabel]) };
}

function CallRow({ call, onOpen, onCall }) {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(call.startedAt);
  const outcomeLabel = useSelector((state) => selectDocument(state, 'outcomeCodes', call.outcomeCodeId)?.label);
  const name = getCallerName(t, call);
  const { color, text } = describeCall(t, call, outcomeLabel);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, getCallKindLabel(t, call), text, time].join(', ')}
        style={styles.details}
        onPress={() => onOpen(call)}
      >
        <CallerAvatar call={call} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <UserText size="title" weight="medium" numberOfLines={1}>
              {name}
            </UserText>
            <AppText size="caption" color="textSecondary">
              {time}
            </AppText>
          </View>
          <View style={styles.summary}>
            <View style={styles.arrow}>
              <Icon name={call.direction === 'in' ? 'arrow-down' : 'arrow-up'} size={14} color={color} />
            </View>
            <AppText size="label" color={color} numberOfLines={2} style={styles.summaryText}>
              {text}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View style={styles.action}>{call.number !== '' && <CallButton name={name} onPress={() => onCall(call)} />}</View>
    </View>
  );
}

export default memo(CallRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  details: { flex: 1, minHeight: 66, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2, paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  summaryText: { flexShrink: 1 },
  arrow: { transform: [{ rotate: '45deg' }] },
  action: { width: MIN_TOUCH_SIZE, marginStart: SPACING.xs },
});
