/** Delivers events to one listener. Events emitted while there is none are buffered for the next. */
export function createEventChannel() {
  const bufferedEvents = [];
  let currentListener = null;

  function emitEvent(event) {
    if (currentListener) {
      currentListener(event);
    } else {
      bufferedEvents.push(event);
    }
  }

  function subscribeToEvents(listener) {
    currentListener = listener;
    bufferedEvents.splice(0).forEach(emitEvent);
    return () => {
      currentListener = null;
    };
  }

  return { emitEvent, subscribeToEvents };
}
