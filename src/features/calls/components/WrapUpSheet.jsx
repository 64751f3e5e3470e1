import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { formatCallDuration, getCallerName, getCallKindLabel } from '../../../components/callLabels';
import { playErrorHaptic, playSuccessHaptic } from '../../../components/haptics';
import { joinLabels } from '../../../components/joinLabels';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDraft } from '../../../hooks/useDraft';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { isolateText } from '../../../i18n/textDirection';
import { saveCallbackTask } from '../../../store/calendar/calendarThunks';
import { OUTCOME_CODES_QUERY } from '../../../store/calls/callQueries';
import { saveCallOutcome } from '../../../store/calls/callRecordThunks';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';
import CallbackField from './CallbackField';
import CallerAvatar from './CallerAvatar';
import OutcomeFields from './OutcomeFields';
import SheetBody from './SheetBody';

const EXPLAINED_END_REASONS = ['busy', 'unknown-number', 'no-answer', 'rejected', 'connection-lost', 'failed'];

function WrapUpForm({ call, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const codes = useLiveQuery(OUTCOME_CODES_QUERY).documents.filter(({ active }) => active);
  // The rules refuse a wrap-up whose code was deactivated while the phone was offline. Its note returns here.
  const note = useDraft(`call-${call.id}`, call.outboxEntry?.fields.note);
  const [outcomeCodeId, setOutcomeCodeId] = useState(null);
  const [callbackTime, setCallbackTime] = useState(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  // The form stays mounted while the sheet closes.
  const [isSaved, setIsSaved] = useState(false);
  const hasOutcome = codes.some(({ id }) => id === outcomeCodeId);

  const save = useAsyncAction(async () => {
    setHasTriedSaving(true);
    if (!hasOutcome) {
      playErrorHaptic();
      return;
    }
    await dispatch(saveCallOutcome(call, { outcomeCodeId, note: note.text }));
    if (callbackTime !== null) {
      const title = t('wrapUp.callbackTitle', { name: getCallerName(t, call) });
      await dispatch(saveCallbackTask(call, { title, start: callbackTime, note: note.text.trim() }));
    }
    setIsSaved(true);
    note.clearDraft();
    playSuccessHaptic();
    onClose();
  });

  // With nothing to choose, a sheet that cannot be dismissed would lock the app. The wrap-up stays pending.
  if (codes.length === 0) {
    return (
      <>
        <Banner tone="warning" message={t('wrapUp.noCodes')} />
        <Button variant="neutral" label={t('wrapUp.finishLater')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <OutcomeFields
        codes={codes}
        outcomeCodeId={outcomeCodeId}
        note={note.text}
        errorText={hasTriedSaving && !hasOutcome ? t('wrapUp.outcomeRequired') : null}
        onOutcomeChange={setOutcomeCodeId}
        onNoteChange={note.setText}
      />
      <CallbackField value={callbackTime} onChange={setCallbackTime} />
      <Button label={t('common.save')} isPending={save.isPending || isSaved} onPress={save.runAction} />
    </>
  );
}

function describeEndReason(t, endReason) {
  if (endReason === 'transferred') {
    return { tone: 'accent', icon: 'checkmark-circle-outline', message: t('callTransfer.done') };
  }
  return EXPLAINED_END_REASONS.includes(endReason) && { tone: 'warning', message: t(`calls.endReasons.${endReason}`) };
}

export default function WrapUpSheet({ call, endReason, onClose }) {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const name = getCallerName(t, call);
  const notice = describeEndReason(t, endReason);
  // On a short screen the notice names the caller, which keeps Save in view.
  const hasSummary = !notice || !isShort;

  return (
    <Sheet title={t('wrapUp.title')} isDismissible={false} onClose={onClose}>
      <SheetBody>
        {hasSummary && (
          <View style={styles.summary}>
            <ListRow
              leading={<CallerAvatar call={call} />}
              title={name}
              subtitle={joinLabels([getCallKindLabel(t, call), formatCallDuration(t, call.durationSec)])}
            />
          </View>
        )}
        {notice && <Banner {...notice} title={!hasSummary && isolateText(name)} />}
        <WrapUpForm call={call} onClose={onClose} />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
});
