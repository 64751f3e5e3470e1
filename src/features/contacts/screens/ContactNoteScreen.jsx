import { createRequiredTextSchema, MAX_NOTE_LENGTH } from '@dostika/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import * as z from 'zod/mini';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveContactNote } from '../../../store/contacts/contactThunks';

const noteSchema = z.object({ body: createRequiredTextSchema(MAX_NOTE_LENGTH) });

export default function ContactNoteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { contactId, note } = route.params;
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { body: note?.body ?? '' },
  });

  const saving = useAsyncAction(
    async ({ body }) => {
      await dispatch(saveContactNote({ ...note, contactId, body }));
      setIsSaved(true);
    },
    { isErrorInline: true },
  );

  // Queuing can finish before the next render, so leaving waits for the render that disables the form's guard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <RecordForm
      title={note ? t('contactNotes.edit') : t('contactNotes.new')}
      saving={saving}
      isDirty={formState.isDirty && !isSaved}
      onSubmit={handleSubmit(saving.runAction)}
    >
      <FormTextField
        multiline
        autoFocus
        control={control}
        name="body"
        label={t('contactNotes.body')}
        hint={t('contactNotes.hint')}
      />
    </RecordForm>
  );
}
