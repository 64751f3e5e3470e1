import { SPACING } from '../../theme/metrics';

export const THREAD_PADDING = SPACING.md;
export const BUBBLE_PADDING = 9;
export const BUBBLE_WIDTH_PERCENTAGE = 80;
