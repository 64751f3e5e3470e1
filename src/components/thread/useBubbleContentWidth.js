import { useWindowDimensions } from 'react-native';

import { BUBBLE_PADDING, BUBBLE_WIDTH_PERCENTAGE, THREAD_PADDING } from './bubbleMetrics';

const MAX_PHONE_WIDTH = 430;

/** Returns the width within the widest bubble, for content that has no width of its own, such as a photo. */
export function useBubbleContentWidth() {
  const rowWidth = Math.min(MAX_PHONE_WIDTH, useWindowDimensions().width) - 2 * THREAD_PADDING;
  return Math.floor((rowWidth * BUBBLE_WIDTH_PERCENTAGE) / 100) - 2 * BUBBLE_PADDING;
}
