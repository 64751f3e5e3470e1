/** Returns the reason for a channel's status in words for an admin, or null when it has none. */
export function getChannelErrorText(t, { errorReason }) {
  return errorReason
    ? t([`channelSetup.errorReasons.${errorReason}`, `errors.${errorReason}`, 'errors.unknown'])
    : null;
}
