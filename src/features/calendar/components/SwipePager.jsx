import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../../../theme/useTheme';

const ACTIVATION_DISTANCE = 40;
const VERTICAL_TOLERANCE = 20;
// The edges belong to the system's back gesture.
const EDGE_WIDTH = 40;

/** A horizontal swipe over `children` calls `onStep` with 1 for the next period and -1 for the previous one. */
export default function SwipePager({ onStep, children }) {
  const { isRtl } = useTheme();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ horizontal: -EDGE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onEnd(({ translationX }) => onStep(Math.sign(isRtl ? translationX : -translationX)));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.pager}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
