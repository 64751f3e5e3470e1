import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import AppText from '../../../components/AppText';
import { playSelectionHaptic } from '../../../components/haptics';
import Icon from '../../../components/Icon';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const ACTION_WIDTH = 104;

/** Swiping the row of `children` towards the start runs `action`, which is `{ label, icon, onPerform }` or null. */
export default function SwipeAction({ rowId, action, children }) {
  const { colors, isRtl } = useTheme();
  const swipeableRef = useRef(null);

  // The list recycles rows.
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [rowId]);

  async function performAction() {
    playSelectionHaptic();
    await action?.onPerform();
    swipeableRef.current?.close();
  }

  function renderAction() {
    return (
      action && (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.primary }]}>
          <Icon name={action.icon} size={22} color="onPrimary" />
          <AppText size="caption" weight="medium" color="onPrimary" numberOfLines={1}>
            {action.label}
          </AppText>
        </View>
      )
    );
  }

  const sideProps = isRtl
    ? { renderLeftActions: renderAction, leftThreshold: ACTION_WIDTH }
    : { renderRightActions: renderAction, rightThreshold: ACTION_WIDTH };
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={action !== null}
      overshootFriction={8}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.background }]}
      onSwipeableWillOpen={performAction}
      {...sideProps}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
});
