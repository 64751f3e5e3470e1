/** FlashList's own scrollToEnd continues in a timer, which throws when the list has unmounted meanwhile. */
export function scrollListToEnd(listRef, options) {
  listRef.current?.getNativeScrollRef()?.scrollToEnd(options);
}
