import { canManageGroup } from '@dostika/domain/teamChat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '../../../components/ConfirmDialog';
import { joinLabels } from '../../../components/joinLabels';
import RecordProfile from '../../../components/RecordProfile';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollArea from '../../../components/ScrollArea';
import SectionTitle from '../../../components/SectionTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectSessionUser } from '../../../store/session/sessionSlice';
import { leaveTeamGroup, openDirectThread } from '../../../store/teamChat/teamChatThunks';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import TeammateRow from '../components/TeammateRow';
import ThreadLoadScreen from '../components/ThreadLoadScreen';
import { useTeamThread } from '../hooks/useTeamThread';

// This screen and the group's thread below it.
const GROUP_SCREEN_COUNT = 2;

export default function GroupInfoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { threadId } = route.params;
  const query = useTeamThread(threadId);
  const thread = query.document;
  const user = useSelector(selectSessionUser);
  const members = useSelector(selectActiveUsers).filter(({ id }) => thread?.memberIds.includes(id));
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const leaving = useAsyncAction(
    async () => {
      await dispatch(leaveTeamGroup(threadId));
      if (navigation.isFocused()) {
        navigation.pop(GROUP_SCREEN_COUNT);
      }
    },
    { isErrorInline: true },
  );
  const { runAction: messageMember } = useAsyncAction(async (memberId) => {
    const directThreadId = await dispatch(openDirectThread(memberId));
    if (navigation.isFocused()) {
      navigation.push('TeamThread', { threadId: directThreadId });
    }
  });

  if (!thread) {
    return <ThreadLoadScreen query={query} />;
  }
  const quickActions = [
    canManageGroup(user, thread) && {
      label: t('teamChat.editGroup'),
      icon: 'person-add-outline',
      onPress: () => navigation.navigate('GroupForm', { threadId }),
    },
    { label: t('teamChat.leaveGroup'), icon: 'log-out-outline', onPress: () => setIsConfirmingLeave(true) },
  ];

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollArea>
        <RecordProfile id={threadId} name={thread.name} icon="people" quickActions={quickActions} />
        <SectionTitle title={t('teamChat.memberCount', { count: members.length })} />
        {members.map((member) => (
          <TeammateRow
            key={member.id}
            teammate={member}
            subtitle={joinLabels([
              member.id === user.id && t('conversation.you'),
              member.id === thread.ownerId && t('teamChat.owner'),
            ])}
            onPress={member.id === user.id ? undefined : () => messageMember(member.id)}
          />
        ))}
      </ScrollArea>
      {isConfirmingLeave && (
        <ConfirmDialog
          icon="log-out-outline"
          title={t('teamChat.leaveTitle', { name: thread.name })}
          message={t('teamChat.leaveMessage')}
          confirmLabel={t('teamChat.leave')}
          isPending={leaving.isPending}
          errorText={leaving.errorText}
          onConfirm={leaving.runAction}
          onCancel={() => setIsConfirmingLeave(false)}
        />
      )}
    </Screen>
  );
}
