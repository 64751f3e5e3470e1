import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { scrollListToEnd } from '../scrollListToEnd';

const NEAR_END_DISTANCE = 200;
const HIGHLIGHT_MS = 2500;

/**
 * Scrolls a list of thread `rows` to the user's own new message, and to `focus.messageId` once for each `focus` object.
 * `highlightedId` names that message for a moment.
 */
export function useThreadScroll(rows, focus) {
  const listRef = useRef(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [shownFocus, setShownFocus] = useState(null);
  const newestMessage = rows.at(-1)?.message;
  const newestUnsentId = newestMessage?.isInOutbox ? newestMessage.id : null;
  const focusIndex =
    focus && focus !== shownFocus ? rows.findIndex(({ message }) => message.id === focus.messageId) : -1;
  const activeFocus = isListLoaded && focusIndex !== -1 ? focus : null;

  const scrollToFocus = useEffectEvent(() => listRef.current?.scrollToIndex({ index: focusIndex, viewPosition: 0.5 }));

  useEffect(() => {
    if (newestUnsentId) {
      scrollListToEnd(listRef, { animated: true });
    }
  }, [newestUnsentId]);

  useEffect(() => {
    if (!activeFocus) {
      return undefined;
    }
    scrollToFocus();
    const timer = setTimeout(() => setShownFocus(activeFocus), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [activeFocus]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    setIsNearEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END_DISTANCE);
  }

  return {
    listRef,
    isNearEnd,
    focusIndex,
    highlightedId: activeFocus?.messageId,
    scrollToEnd: (options) => scrollListToEnd(listRef, options),
    handleScroll,
    handleLoad: () => setIsListLoaded(true),
  };
}
