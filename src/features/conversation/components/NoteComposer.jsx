import { INTERNAL_POLICY } from '@dostika/domain/channelPolicies';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import BubbleLabel from '../../../components/thread/BubbleLabel';
import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import ComposerNotice from '../../../components/thread/ComposerNotice';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { sendNote } from '../../../store/messages/messageThunks';
import { selectUserId } from '../../../store/session/sessionSlice';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import ConversationComposer from './ConversationComposer';

export default function NoteComposer({ conversation, quotedMessage, onClearQuote, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const teammates = useSelector(selectActiveUsers).filter(({ id }) => id !== userId);
  // A note has a draft of its own, so that its text can never be sent as a reply.
  const draft = useMessageDraft({
    draftId: `notes/${conversation.id}`,
    policy: INTERNAL_POLICY,
    onSend: (content) => dispatch(sendNote(conversation, { ...content, quotedMessage })).then(onClearQuote),
  });

  return (
    <ConversationComposer
      isNote
      draft={draft}
      placeholder={t('internalNotes.placeholder')}
      quotedMessage={quotedMessage}
      mentionableUsers={teammates}
      header={
        <ComposerNotice
          palette={BUBBLE_PALETTES.internal}
          closeLabel={t('internalNotes.close')}
          onClose={draft.hasUnsentMedia ? null : onClose}
        >
          <BubbleLabel icon="lock-closed" text={t('internalNotes.hint')} color="warning" />
        </ComposerNotice>
      }
      trailing={
        <IconButton
          icon="at"
          size={22}
          color="warning"
          label={t('internalNotes.mention')}
          onPress={() => draft.setText(`${draft.text.trimEnd()} @`.trimStart())}
        />
      }
      onClearQuote={onClearQuote}
    />
  );
}
