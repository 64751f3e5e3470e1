import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { reportError } from '../services/reportError';
import { selectIsInForeground } from '../store/device/deviceSlice';
import { selectDraft } from '../store/drafts/draftsSlice';
import { saveDraft } from '../store/drafts/draftThunks';

const SAVE_DELAY_MS = 400;

/**
 * Composer text that is saved after a pause in typing, on leaving the screen and on leaving the app.
 * Give the calling component a `key` when `draftId` can change.
 */
export function useDraft(draftId, defaultText = '') {
  const store = useStore();
  const isInForeground = useSelector(selectIsInForeground);
  const [text, setTextState] = useState(() => selectDraft(store.getState(), draftId) || defaultText);
  const latestTextRef = useRef(text);
  // Stays in the stored draft until its send has settled, in case the app is killed meanwhile.
  const sendingTextRef = useRef('');
  const storedTextRef = useRef(selectDraft(store.getState(), draftId));

  const setText = useCallback((nextText) => {
    latestTextRef.current = nextText;
    setTextState(nextText);
  }, []);

  const saveLatestText = useCallback(() => {
    storedTextRef.current = sendingTextRef.current + latestTextRef.current;
    store.dispatch(saveDraft(draftId, storedTextRef.current)).catch(reportError);
  }, [store, draftId]);

  // The navigation stack can hold one thread twice, and each composer follows what the other saves.
  useEffect(() => {
    function adoptStoredText() {
      const storedText = selectDraft(store.getState(), draftId);
      if (storedText.trim() !== storedTextRef.current.trim()) {
        storedTextRef.current = storedText;
        setText(storedText);
      }
    }
    return store.subscribe(adoptStoredText);
  }, [store, draftId, setText]);

  useEffect(() => {
    const timer = setTimeout(saveLatestText, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, saveLatestText]);

  useEffect(() => saveLatestText, [isInForeground, saveLatestText]);

  /** Empties the draft and passes its text to `sendText`. The text returns to the draft when that rejects. */
  async function submitDraft(sendText, { canBeEmpty = false } = {}) {
    const submittedText = latestTextRef.current;
    if (submittedText.trim() === '' && !canBeEmpty) {
      return;
    }
    sendingTextRef.current = submittedText;
    setText('');
    try {
      await sendText(submittedText.trim());
    } catch (error) {
      setText(submittedText + latestTextRef.current);
      throw error;
    } finally {
      sendingTextRef.current = '';
      // The component may have unmounted while `sendText` was pending.
      saveLatestText();
    }
  }

  /** Also works after the component has unmounted. */
  function clearDraft() {
    setText('');
    saveLatestText();
  }

  return { text, setText, submitDraft, clearDraft };
}
