import { teamSchema } from '@dostika/domain/administrationSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ChecklistField from '../../../components/ChecklistField';
import ConfirmDialog from '../../../components/ConfirmDialog';
import FormTextField from '../../../components/FormTextField';
import IconButton from '../../../components/IconButton';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLiveForm } from '../../../hooks/useLiveForm';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { runOperation } from '../../../store/operations/runOperation';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import AdminForm from '../components/AdminForm';

export default function TeamScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { generateId } = usePlatformAdapters();
  const isNew = !route.params.teamId;
  const [teamId] = useState(() => route.params.teamId ?? generateId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const team = useSelector((state) => selectDocument(state, 'teams', teamId));
  const users = useSelector(selectActiveUsers);
  const form = useLiveForm(teamSchema, { name: team?.name ?? '', memberIds: team?.memberIds ?? [] });

  function leaveForm() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveTeam(values) {
    await dispatch(runOperation('saveTeam', { teamId, ...values }));
    leaveForm();
  }
  const deletion = useAsyncAction(
    async () => {
      await dispatch(runOperation('deleteTeam', { teamId }));
      setIsConfirmingDelete(false);
      leaveForm();
    },
    { isErrorInline: true },
  );

  const deleteButton = !isNew && (
    <IconButton icon="trash-outline" label={t('team.delete')} onPress={() => setIsConfirmingDelete(true)} />
  );
  return (
    <AdminForm
      title={isNew ? t('team.newTitle') : t('team.editTitle')}
      actions={deleteButton}
      form={form}
      isDirty={form.formState.isDirty && !deletion.isPending}
      onSubmit={saveTeam}
    >
      <FormTextField control={form.control} name="name" label={t('team.name')} />
      <ChecklistField control={form.control} name="memberIds" label={t('team.members')} records={users} />
      {isConfirmingDelete && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('team.deleteTitle')}
          message={t('team.deleteMessage')}
          confirmLabel={t('common.delete')}
          isPending={deletion.isPending}
          errorText={deletion.errorText}
          onConfirm={deletion.runAction}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </AdminForm>
  );
}
