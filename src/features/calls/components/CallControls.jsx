import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { toggleHold, toggleMute, toggleSpeaker } from '../../../store/calls/callControlThunks';
import { answerCall } from '../../../store/calls/incomingCallThunks';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { getContactAction } from '../getContactAction';
import HangUpButton from './HangUpButton';
import RoundButton from './RoundButton';

// The call's window covers toasts, so an error shows inline.
function useCallAction(createThunk, call) {
  const dispatch = useDispatch();
  return useAsyncAction(() => dispatch(createThunk(call)), { isErrorInline: true });
}

export default function CallControls({ call, transferErrorText, onOpenKeypad, onOpenTransfer, onOpenRoute }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const answer = useCallAction(answerCall, call);
  const mute = useCallAction(toggleMute, call);
  const hold = useCallAction(toggleHold, call);
  const speaker = useCallAction(toggleSpeaker, call);
  const errorText = answer.errorText ?? mute.errorText ?? hold.errorText ?? speaker.errorText ?? transferErrorText;
  const canControl = call.phase === 'connected' && !call.isTransferPending;
  const contactAction = getContactAction(t, call);

  return (
    <View style={[styles.panel, { backgroundColor: colors.card }]}>
      {errorText && <Banner message={errorText} />}
      {call.phase === 'incoming' ? (
        <View style={styles.row}>
          <HangUpButton callId={call.id} label={t('calls.decline')} size={68} />
          <RoundButton icon="call" variant="primary" label={t('calls.answer')} size={68} onPress={answer.runAction} />
        </View>
      ) : (
        <>
          <View style={styles.row}>
            <RoundButton icon="mic-off" label={t('calls.mute')} isOn={call.isMuted} onPress={mute.runAction} />
            <RoundButton icon="keypad" label={t('calls.keypad')} isDisabled={!canControl} onPress={onOpenKeypad} />
            <RoundButton
              icon="volume-high"
              label={t('calls.speaker')}
              isOn={call.isSpeakerOn}
              onPress={speaker.runAction}
            />
            <RoundButton
              icon="pause"
              label={t('calls.hold')}
              isOn={call.isHeld}
              isDisabled={!canControl}
              isPending={call.isHoldPending}
              onPress={hold.runAction}
            />
          </View>
          <View style={styles.row}>
            <RoundButton
              icon="swap-horizontal"
              label={t('callTransfer.action')}
              isDisabled={!canControl || call.isHoldPending}
              isPending={call.isTransferPending}
              onPress={onOpenTransfer}
            />
            <HangUpButton callId={call.id} label={t('calls.end')} />
            <RoundButton
              icon={contactAction?.icon ?? 'person-outline'}
              label={contactAction?.label ?? t('calls.openContact')}
              isDisabled={!contactAction}
              onPress={() => onOpenRoute(contactAction.routeName, contactAction.params)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, paddingHorizontal: SPACING.sm, paddingVertical: 20, borderRadius: 32 },
  row: { flexDirection: 'row' },
});
