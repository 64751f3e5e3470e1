import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { getCallerName } from '../../../components/callLabels';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { toggleMute } from '../../../store/calls/callControlThunks';
import { callUpdated } from '../../../store/calls/callsSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import CallStatusText from './CallStatusText';
import HangUpButton from './HangUpButton';

export default function MinimizedCall({ call }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const mute = useAsyncAction(() => dispatch(toggleMute(call)));
  const name = getCallerName(t, call);

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('calls.returnToCall', { name })}
        style={styles.summary}
        onPress={() => dispatch(callUpdated({ id: call.id, isMinimized: false }))}
      >
        <Icon name="call" size={18} color="accentText" />
        <UserText weight="semibold" color="accentText" numberOfLines={1}>
          {name}
        </UserText>
        <CallStatusText call={call} color="accentText" />
      </Touchable>
      <IconButton
        icon={call.isMuted ? 'mic-off' : 'mic-outline'}
        color={call.isMuted ? 'danger' : 'accentText'}
        label={call.isMuted ? t('calls.unmute') : t('calls.mute')}
        onPress={mute.runAction}
      />
      <HangUpButton callId={call.id} label={t('calls.end')} size={MIN_TOUCH_SIZE} hasCaption={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
