import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '../../../components/ConfirmDialog';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { deleteContactNote } from '../../../store/contacts/contactThunks';
import { selectUserId } from '../../../store/session/sessionSlice';

/** The menu of a note. Only its author can edit or delete it. */
export default function NoteActions({ note, onDeleted, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const { id, contactId, authorId, body, createdAt, outboxEntry } = note;
  const hasFailed = Boolean(outboxEntry) && outboxEntry.status !== 'pending';
  const canChange = useSelector(selectUserId) === authorId && !hasFailed;
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteContactNote(id));
    onDeleted();
    onClose();
  });

  function copyNote() {
    onClose();
    copyText(body);
  }

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        icon="trash-outline"
        title={t('contactNotes.deleteTitle')}
        message={t('contactNotes.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.runAction}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <ListRow icon="copy-outline" title={t('thread.copy')} onPress={copyNote} />
      {hasFailed && (
        <ListRow icon="alert-circle-outline" title={t('unsent.review')} onPress={() => openScreen('UnsentItems')} />
      )}
      {canChange && (
        <>
          <ListRow
            icon="create-outline"
            title={t('contactNotes.edit')}
            onPress={() => openScreen('ContactNote', { contactId, note: { id, body, createdAt } })}
          />
          <ListRow
            isDanger
            icon="trash-outline"
            title={t('contactNotes.delete')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </Sheet>
  );
}
