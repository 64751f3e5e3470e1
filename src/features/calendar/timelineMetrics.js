import { MIN_TOUCH_SIZE } from '../../theme/metrics';

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

// The shortest block, of half an hour, is then a full touch target.
export const HOUR_HEIGHT = 2 * MIN_TOUCH_SIZE;

export function convertMinutesToHeight(minutes) {
  return (minutes / 60) * HOUR_HEIGHT;
}
