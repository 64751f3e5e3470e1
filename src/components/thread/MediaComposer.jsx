import { getMessageType } from '@dostika/domain/attachments';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentContext } from '../attachments/AttachmentContext';
import AttachSheet from '../attachments/AttachSheet';
import DraftFileTray from '../attachments/DraftFileTray';
import { listFileSourceTiles } from '../attachments/listFileSourceTiles';
import MediaPermissionSheet from '../attachments/MediaPermissionSheet';
import IconButton from '../IconButton';
import LeaveFormGuard from '../LeaveFormGuard';
import Composer from './Composer';
import MentionSuggestions from './MentionSuggestions';
import VoiceNoteBar from './VoiceNoteBar';

/**
 * A Composer with files, voice notes and mentions of `mentionableUsers`. `draft` is the result of useMessageDraft, and
 * `extraTiles` extend the AttachSheet. It needs an AttachmentProvider.
 */
export default function MediaComposer({
  draft,
  header,
  isNote,
  placeholder,
  mentionableUsers,
  extraTiles = [],
  ...composerProps
}) {
  const { t } = useTranslation();
  const { setActiveAudioId } = useContext(AttachmentContext);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { text, setText, files, isPicking } = draft;
  const hasFiles = files.length > 0;
  const sourceTiles = listFileSourceTiles(t, draft.pickFiles);

  function startRecording() {
    setActiveAudioId(null);
    draft.startRecording();
  }

  return (
    <>
      {draft.recording || getMessageType(files) === 'voice' ? (
        <VoiceNoteBar draft={draft} header={header} isNote={isNote} />
      ) : (
        <Composer
          {...composerProps}
          text={text}
          placeholder={hasFiles ? t('attachments.captionPlaceholder') : placeholder}
          errorText={draft.errorText}
          isNote={isNote}
          hasFiles={hasFiles}
          header={
            <>
              {mentionableUsers && <MentionSuggestions text={text} users={mentionableUsers} onChangeText={setText} />}
              {header}
              {(hasFiles || isPicking) && (
                <DraftFileTray files={files} isPicking={isPicking} onRemove={(file) => draft.removeFiles([file])} />
              )}
            </>
          }
          leading={
            <IconButton
              icon="add"
              size={26}
              color="textSecondary"
              label={t('attachments.attach')}
              onPress={() => setIsSheetOpen(true)}
            />
          }
          onChangeText={setText}
          onSend={draft.sendDraft}
          onRecord={isPicking ? undefined : startRecording}
        />
      )}
      {isSheetOpen && <AttachSheet tiles={[...sourceTiles, ...extraTiles]} onClose={() => setIsSheetOpen(false)} />}
      {draft.deniedPermission && (
        <MediaPermissionSheet permission={draft.deniedPermission} onClose={draft.dismissPermission} />
      )}
      <LeaveFormGuard isActive={draft.hasUnsentMedia} />
    </>
  );
}
