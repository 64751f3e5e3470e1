const TRANSFER_TIMEOUT_MS = 60000;

const RESULTS_BY_STATUS_CODE = {
  404: 'unknown-number',
  408: 'no-answer',
  480: 'no-answer',
  484: 'unknown-number',
  486: 'busy',
  487: 'no-answer',
  600: 'busy',
  604: 'unknown-number',
};

/** Asks the other side of a JsSIP session to call `number` (RFC 3515). Resolves to a result of `transferCall`. */
export function referCall(session, number) {
  return new Promise((resolve) => {
    const subscriber = session.refer(number);
    if (!subscriber) {
      resolve('rejected');
      return;
    }
    const timer = setTimeout(() => finishTransfer('no-answer'), TRANSFER_TIMEOUT_MS);
    const handleEnd = () => finishTransfer('ended');

    function finishTransfer(result) {
      clearTimeout(timer);
      session.removeListener('ended', handleEnd);
      resolve(result);
    }

    session.on('ended', handleEnd);
    subscriber.on('accepted', () => finishTransfer('transferred'));
    subscriber.on('requestFailed', () => finishTransfer('rejected'));
    subscriber.on('failed', (event) =>
      finishTransfer(RESULTS_BY_STATUS_CODE[event.status_line.status_code] ?? 'rejected'),
    );
  });
}
