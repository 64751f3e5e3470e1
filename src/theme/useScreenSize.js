import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

export function useScreenSize() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
