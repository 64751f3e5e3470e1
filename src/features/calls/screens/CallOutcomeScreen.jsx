import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import RecordForm from '../../../components/RecordForm';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { OUTCOME_CODES_QUERY } from '../../../store/calls/callQueries';
import { saveCallOutcome } from '../../../store/calls/callRecordThunks';
import OutcomeFields from '../components/OutcomeFields';

function CallOutcomeForm({ call, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // A call keeps a code that was deactivated later.
  const codes = useLiveQuery(OUTCOME_CODES_QUERY).documents.filter(
    ({ id, active }) => active || id === call.outcomeCodeId,
  );
  const [outcomeCodeId, setOutcomeCodeId] = useState(call.outcomeCodeId);
  const [note, setNote] = useState(call.note);
  const saving = useAsyncAction(
    async () => {
      await dispatch(saveCallOutcome(call, { outcomeCodeId, note }));
      onSaved();
    },
    { isErrorInline: true },
  );

  return (
    <RecordForm
      title={t('calls.editOutcome')}
      saving={saving}
      isDirty={outcomeCodeId !== call.outcomeCodeId || note.trim() !== call.note}
      onSubmit={saving.runAction}
    >
      <OutcomeFields
        codes={codes}
        outcomeCodeId={outcomeCodeId}
        note={note}
        onOutcomeChange={setOutcomeCodeId}
        onNoteChange={setNote}
      />
    </RecordForm>
  );
}

export default function CallOutcomeScreen({ navigation, route }) {
  const query = useLiveDocument('calls', route.params.callId);
  return query.document ? (
    <CallOutcomeForm call={query.document} onSaved={navigation.goBack} />
  ) : (
    <RecordLoadScreen query={query} />
  );
}
