import { getMemberState } from '@dostika/domain/teamChat';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import CallButton from '../../../components/CallButton';
import IconButton from '../../../components/IconButton';
import ThreadHeader from '../../../components/thread/ThreadHeader';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCallContact } from '../../../hooks/useCallContact';
import { useToast } from '../../../hooks/useToast';
import { selectUserId } from '../../../store/session/sessionSlice';
import { muteTeamThread } from '../../../store/teamChat/teamChatThunks';
import { useThreadIdentity } from '../hooks/useThreadIdentity';
import TeamAvatar from './TeamAvatar';

export default function TeamThreadHeader({ thread }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const callContact = useCallContact();
  const { title, teammate } = useThreadIdentity(thread);
  const { isMuted } = getMemberState(thread, useSelector(selectUserId));
  const isGroup = thread.kind === 'group';
  const isReachable = teammate?.status === 'active';
  const teammateStatus = isReachable ? t(`availability.${teammate.availability}`) : t('teamChat.deactivated');
  const { runAction: toggleMute } = useAsyncAction(async () => {
    await dispatch(muteTeamThread(thread.id, !isMuted));
    showToast(isMuted ? t('teamChat.unmutedToast') : t('teamChat.mutedToast'));
  });

  const actions = (
    <>
      {isReachable && Boolean(teammate.extension) && (
        <CallButton name={title} onPress={() => callContact({ name: title, phones: [teammate.extension] })} />
      )}
      <IconButton
        icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
        size={22}
        label={isMuted ? t('teamChat.unmute') : t('teamChat.mute')}
        onPress={toggleMute}
      />
    </>
  );

  return (
    <ThreadHeader
      avatar={<TeamAvatar threadId={thread.id} teammate={teammate} size={40} />}
      title={title}
      subtitle={isGroup ? t('teamChat.memberCount', { count: thread.memberIds.length }) : teammateStatus}
      hint={isGroup ? t('teamChat.groupInfo') : undefined}
      actions={actions}
      onPress={isGroup ? () => navigation.navigate('GroupInfo', { threadId: thread.id }) : undefined}
    />
  );
}
