export const STATUS_APPEARANCES = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'accent', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
  disabled: { tone: 'danger', icon: 'ban-outline' },
};

export function getRejectionText(t, { rejectReason }) {
  return t([`templates.rejectReasons.${rejectReason}`, 'templates.rejectReasons.other']);
}
