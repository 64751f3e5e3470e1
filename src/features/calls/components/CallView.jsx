import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { getCallerName } from '../../../components/callLabels';
import Wallpaper from '../../../components/thread/Wallpaper';
import UserText from '../../../components/UserText';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { sendDigit, transferCall } from '../../../store/calls/callControlThunks';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import CallControls from './CallControls';
import CallerAvatar from './CallerAvatar';
import CallStatusText from './CallStatusText';
import HangUpButton from './HangUpButton';
import Keypad from './Keypad';
import OpenTicketCard from './OpenTicketCard';
import RoundButton from './RoundButton';
import TransferPanel from './TransferPanel';

const MIN_AVATAR_SIZE = 48;
const MAX_AVATAR_SIZE = 170;

export default function CallView({ call, onMinimize, onOpenRoute }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const [centerHeight, setCenterHeight] = useState(0);
  const avatarSize = Math.min(MAX_AVATAR_SIZE, centerHeight - SPACING.lg);
  const [panel, setPanel] = useState('controls');
  const showControls = () => setPanel('controls');
  const transfer = useAsyncAction(
    (number) => {
      showControls();
      return dispatch(transferCall(call, number));
    },
    { isErrorInline: true },
  );
  const { openTicket } = call;
  const subtitle = call.companyName || (call.contactName && formatPhoneNumber(call.number));

  // Without a native view of its own, the root would pass touches through iOS's overlay to the screen beneath.
  return (
    <View
      aria-modal
      collapsable={false}
      style={[styles.view, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <Wallpaper />
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {onMinimize && (
            <RoundButton
              icon="chevron-down"
              label={t('calls.minimize')}
              size={MIN_TOUCH_SIZE}
              hasCaption={false}
              onPress={onMinimize}
            />
          )}
        </View>
        <View style={styles.titles}>
          <UserText role="heading" size="display" weight="bold" numberOfLines={1}>
            {getCallerName(t, call)}
          </UserText>
          {Boolean(subtitle) && (
            <UserText color="textSecondary" numberOfLines={1}>
              {subtitle}
            </UserText>
          )}
          <CallStatusText call={call} size="title" color={call.isHeld ? 'warning' : 'textSecondary'} />
        </View>
        <View style={styles.headerSide} />
      </View>

      {panel !== 'transfer' && (
        <View style={styles.center} onLayout={({ nativeEvent }) => setCenterHeight(nativeEvent.layout.height)}>
          {panel === 'keypad' ? (
            <AppText size="display" textDirection="ltr" numberOfLines={1} ellipsizeMode="head">
              {call.sentDigits}
            </AppText>
          ) : (
            avatarSize >= MIN_AVATAR_SIZE && <CallerAvatar call={call} size={avatarSize} />
          )}
        </View>
      )}

      {panel === 'transfer' && <TransferPanel onTransfer={transfer.runAction} onClose={showControls} />}
      {panel === 'keypad' && (
        <Keypad
          centerAction={<HangUpButton callId={call.id} label={t('calls.end')} size={68} hasCaption={false} />}
          sideAction={<Button variant="text" label={t('calls.hideKeypad')} onPress={showControls} />}
          onKeyPress={(digit) => dispatch(sendDigit(digit))}
        />
      )}
      {panel === 'controls' && (
        <View style={styles.panels}>
          {openTicket && call.phase !== 'incoming' && (
            <OpenTicketCard ticket={openTicket} onPress={() => onOpenRoute('Ticket', { ticketId: openTicket.id })} />
          )}
          <CallControls
            call={call}
            transferErrorText={transfer.errorText}
            onOpenKeypad={() => setPanel('keypad')}
            onOpenTransfer={() => setPanel('transfer')}
            onOpenRoute={onOpenRoute}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  header: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.lg },
  headerSide: { width: MIN_TOUCH_SIZE },
  titles: { flex: 1, alignItems: 'center', gap: 2 },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  panels: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
