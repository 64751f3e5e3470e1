import { useWindowDimensions } from 'react-native';

const MAX_WIDTH = 280;
// What remains of the screen within a bubble of the maximum width, on the narrowest phone.
const WINDOW_FRACTION = 0.68;

/** Returns the width of bubble content that has no width of its own, such as a photo or a seek bar. */
export function useBubbleContentWidth() {
  return Math.min(MAX_WIDTH, Math.floor(useWindowDimensions().width * WINDOW_FRACTION));
}
