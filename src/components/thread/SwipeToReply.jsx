import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { playSelectionHaptic } from '../haptics';
import IconTile from '../IconTile';

const REPLY_DISTANCE = 48;

function renderReplyIcon() {
  return (
    <View style={styles.icon}>
      <IconTile icon="arrow-undo" size={34} radius={RADII.pill} />
    </View>
  );
}

/** Swiping `children` towards the end calls `onReply`. */
export default function SwipeToReply({ isEnabled, onReply, children }) {
  const { isRtl } = useTheme();
  const swipeableRef = useRef(null);
  const sideProps = isRtl
    ? { renderRightActions: renderReplyIcon, rightThreshold: REPLY_DISTANCE }
    : { renderLeftActions: renderReplyIcon, leftThreshold: REPLY_DISTANCE };

  function startReply() {
    playSelectionHaptic();
    swipeableRef.current?.close();
    onReply();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootFriction={6}
      containerStyle={styles.container}
      onSwipeableWillOpen={startReply}
      {...sideProps}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  icon: { width: REPLY_DISTANCE, justifyContent: 'center' },
});
