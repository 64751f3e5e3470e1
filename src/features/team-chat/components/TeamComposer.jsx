import { INTERNAL_POLICY } from '@dostika/domain/channelPolicies';
import { getTeamMessagesPath, listTeammateIds } from '@dostika/domain/teamChat';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import ComposerNotice from '../../../components/thread/ComposerNotice';
import MediaComposer from '../../../components/thread/MediaComposer';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { selectUserId } from '../../../store/session/sessionSlice';
import { sendTeamMessage } from '../../../store/teamChat/teamChatThunks';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import TeamQuote from './TeamQuote';

export default function TeamComposer({ thread, quotedMessage, onClearQuote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const teammateIds = listTeammateIds(thread, useSelector(selectUserId));
  const teammates = useSelector(selectActiveUsers).filter(({ id }) => teammateIds.includes(id));
  const draft = useMessageDraft({
    draftId: getTeamMessagesPath(thread.id),
    policy: INTERNAL_POLICY,
    onSend: (content) => dispatch(sendTeamMessage(thread, { ...content, quotedMessage })).then(onClearQuote),
  });

  useEffect(() => {
    if (quotedMessage) {
      inputRef.current?.focus();
    }
  }, [quotedMessage]);

  const quote = quotedMessage && (
    <ComposerNotice palette={BUBBLE_PALETTES.in} closeLabel={t('thread.removeQuote')} onClose={onClearQuote}>
      <TeamQuote message={quotedMessage} palette={BUBBLE_PALETTES.in} />
    </ComposerNotice>
  );

  return (
    <MediaComposer
      draft={draft}
      inputRef={inputRef}
      placeholder={t('teamChat.placeholder')}
      mentionableUsers={teammates}
      header={quote}
    />
  );
}
