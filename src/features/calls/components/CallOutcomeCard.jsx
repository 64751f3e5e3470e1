import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import FieldCard from '../../../components/FieldCard';
import ListRow from '../../../components/ListRow';
import { wrapUpOpened } from '../../../store/calls/callsSlice';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { selectUserId } from '../../../store/session/sessionSlice';

/** The outcome and note of a call that has or needs them. Only the call's owner changes them. */
export default function CallOutcomeCard({ call }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOwner = useSelector(selectUserId) === call.userId;
  const outcomeLabel = useSelector((state) => selectDocument(state, 'outcomeCodes', call.outcomeCodeId)?.label);

  const actionsByStatus = {
    wrapUpPending: { label: t('wrapUp.finish'), onPress: () => dispatch(wrapUpOpened({ call })) },
    ended: { label: t('common.edit'), onPress: () => navigation.navigate('CallOutcome', { callId: call.id }) },
  };
  if (!(call.status in actionsByStatus)) {
    return null;
  }
  return (
    <FieldCard>
      <ListRow
        icon="clipboard-outline"
        title={outcomeLabel ?? t('calls.needsOutcome')}
        subtitle={t('calls.outcome')}
        trailing={isOwner && <Button variant="text" {...actionsByStatus[call.status]} />}
      />
      {Boolean(call.note) && <ListRow icon="document-text-outline" title={t('calls.note')} subtitle={call.note} />}
    </FieldCard>
  );
}
