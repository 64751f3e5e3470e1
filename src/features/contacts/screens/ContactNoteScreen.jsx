import { createRequiredTextSchema, MAX_NOTE_LENGTH } from '@dostika/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import { useQueuedSave } from '../../../hooks/useQueuedSave';
import { saveContactNote } from '../../../store/contacts/contactThunks';

const noteSchema = z.object({ body: createRequiredTextSchema(MAX_NOTE_LENGTH) });

export default function ContactNoteScreen({ route }) {
  const { t } = useTranslation();
  const { contactId, note } = route.params;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { body: note?.body ?? '' },
  });

  const saving = useQueuedSave(({ body }) => saveContactNote({ ...note, contactId, body }));

  return (
    <RecordForm
      title={note ? t('contactNotes.edit') : t('contactNotes.new')}
      saving={saving}
      isDirty={formState.isDirty && !saving.isSaved}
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
