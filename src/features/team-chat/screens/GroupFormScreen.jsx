import {
  GROUP_FIELD_SCHEMAS,
  listTeammateIds,
  MAX_GROUP_MEMBER_COUNT,
  MAX_GROUP_NAME_LENGTH,
  teammateIdsSchema,
} from '@dostika/domain/teamChat';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import * as z from 'zod/mini';

import Banner from '../../../components/Banner';
import ChecklistField from '../../../components/ChecklistField';
import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { selectUserId } from '../../../store/session/sessionSlice';
import { createTeamGroup, updateTeamGroup } from '../../../store/teamChat/teamChatThunks';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import ThreadLoadScreen from '../components/ThreadLoadScreen';
import { useTeamThread } from '../hooks/useTeamThread';

const groupSchema = z.object(GROUP_FIELD_SCHEMAS);

function GroupForm({ thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { generateId } = usePlatformAdapters();
  const userId = useSelector(selectUserId);
  const teammates = useSelector(selectActiveUsers).filter(({ id }) => id !== userId);
  const [requestId] = useState(() => generateId());
  const [defaultValues] = useState({
    name: thread?.name ?? '',
    teammateIds: thread ? listTeammateIds(thread, userId) : [],
  });
  const { control, isDirty, saving, submitForm } = useOperationForm({
    // The last teammate of an existing group can be removed.
    schema: thread ? z.extend(groupSchema, { teammateIds: teammateIdsSchema }) : groupSchema,
    defaultValues,
    createRequest: (values) =>
      thread ? updateTeamGroup(thread.id, defaultValues, values) : createTeamGroup(requestId, values),
    onSaved: ({ threadId }) =>
      navigation.isFocused() && (thread ? navigation.goBack() : navigation.replace('TeamThread', { threadId })),
  });
  const membersError = useController({ control, name: 'teammateIds' }).fieldState.error;

  return (
    <RecordForm
      title={thread ? t('teamChat.editGroup') : t('teamChat.newGroup')}
      submitLabel={thread ? t('common.save') : t('teamChat.createGroup')}
      saving={saving}
      isDirty={isDirty}
      onSubmit={submitForm}
    >
      <FormTextField control={control} name="name" label={t('teamChat.groupName')} maxLength={MAX_GROUP_NAME_LENGTH} />
      {membersError && <Banner message={t(`validation.${membersError.message}`, { limit: MAX_GROUP_MEMBER_COUNT })} />}
      <ChecklistField control={control} name="teammateIds" label={t('team.members')} records={teammates} />
    </RecordForm>
  );
}

/** Edits the group `threadId`, or creates one. */
export default function GroupFormScreen({ route }) {
  const { threadId } = route.params;
  const query = useTeamThread(threadId);
  return threadId && !query.document ? <ThreadLoadScreen query={query} /> : <GroupForm thread={query.document} />;
}
