import moment from 'moment';

const WARNING_RATIO = 0.75;

export function getSlaLevel(slaStartedAt, targetMinutes, now) {
  const ageMinutes = moment(now).diff(slaStartedAt, 'minutes', true);
  if (ageMinutes > targetMinutes) {
    return 'danger';
  }
  return ageMinutes >= targetMinutes * WARNING_RATIO ? 'warning' : 'neutral';
}

/** Firestore sorts null first, so "longest waiting" orders by `isAwaitingReply` before `slaStartedAt`. */
export function createSlaFields(slaStartedAt) {
  return { slaStartedAt, isAwaitingReply: slaStartedAt !== null };
}
