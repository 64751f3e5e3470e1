import { MAX_ATTACHMENT_COUNT } from '@dostika/domain/attachments';
import { findDraftViolation } from '@dostika/domain/messageLimits';
import { useState } from 'react';

import { playSelectionHaptic } from '../components/haptics';
import { useAsyncAction } from './useAsyncAction';
import { useDraft } from './useDraft';
import { useErrorText } from './useErrorText';
import { useFilePicker } from './useFilePicker';
import { useVoiceRecorder } from './useVoiceRecorder';

const FILE_COUNT_VIOLATION = { reason: 'too-many-files', details: { limit: MAX_ATTACHMENT_COUNT } };

/**
 * Returns the `draft` of MediaComposer: text, picked files and a voice note, checked against `policy`.
 * `onSend({ body, files })` queues them. When it rejects, the draft stays as it was.
 */
export function useMessageDraft({ draftId, policy, isHidden = false, onSend }) {
  const getErrorText = useErrorText();
  const { text, setText, submitDraft } = useDraft(draftId);
  const [files, setFiles] = useState([]);
  const [deniedPermission, setDeniedPermission] = useState(null);

  const addFiles = (newFiles) => setFiles((current) => [...current, ...newFiles]);
  const removeFiles = (removedFiles) => setFiles((current) => current.filter((file) => !removedFiles.includes(file)));
  const picker = useFilePicker({ onPick: addFiles, onPermissionDenied: setDeniedPermission });
  const recorder = useVoiceRecorder({
    isHidden,
    onRecord: (file) => addFiles([file]),
    onPermissionDenied: setDeniedPermission,
  });

  const sending = useAsyncAction(async () => {
    await submitDraft((body) => onSend({ body, files }), { canBeEmpty: files.length > 0 });
    removeFiles(files);
    playSelectionHaptic();
  });

  const violation =
    files.length > MAX_ATTACHMENT_COUNT
      ? FILE_COUNT_VIOLATION
      : findDraftViolation(policy, { body: text.trim(), attachments: files });

  return {
    ...picker,
    ...recorder,
    text,
    setText,
    files,
    removeFiles,
    hasUnsentMedia: files.length > 0 || recorder.recording !== null,
    deniedPermission,
    dismissPermission: () => setDeniedPermission(null),
    errorText: violation && getErrorText(violation),
    sendDraft: sending.runAction,
  };
}
