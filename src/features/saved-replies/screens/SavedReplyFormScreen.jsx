import { MAX_SHORTCUT_LENGTH, savedReplySchema } from '@dostika/domain/savedReplies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DeleteButton from '../../../components/DeleteButton';
import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { deleteSavedReply, saveSavedReply } from '../../../store/savedReplies/savedReplyThunks';
import ReplyBodyField from '../components/ReplyBodyField';

/** Edits the route's `reply`, or creates one when that is null. */
export default function SavedReplyFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reply } = route.params;
  const { generateId } = usePlatformAdapters();
  const [replyId] = useState(() => reply?.id ?? generateId());
  const { shortcut = '', body = '' } =
    useSelector((state) => selectDocument(state, 'savedReplies', replyId)) ?? reply ?? {};
  const deletion = useDeleteRecord(reply?.shortcut, () => deleteSavedReply(replyId));
  const { control, isDirty, saving, submitForm } = useOperationForm({
    schema: savedReplySchema,
    defaultValues: { shortcut, body },
    createRequest: (fields) => saveSavedReply(replyId, fields),
    onSaved: () => navigation.isFocused() && navigation.goBack(),
  });

  const deleteButton = reply && (
    <DeleteButton
      label={t('savedReplies.delete')}
      name={reply.shortcut}
      message={t('savedReplies.deleteMessage')}
      deletion={deletion}
    />
  );
  return (
    <RecordForm
      title={reply ? t('savedReplies.edit') : t('savedReplies.new')}
      actions={deleteButton}
      saving={saving}
      isDirty={isDirty && !deletion.isPending}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="shortcut"
        label={t('savedReplies.shortcut')}
        hint={t('savedReplies.shortcutHint')}
        maxLength={MAX_SHORTCUT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ReplyBodyField control={control} />
    </RecordForm>
  );
}
