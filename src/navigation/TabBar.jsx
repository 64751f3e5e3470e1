import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { RADII, SPACING } from '../theme/metrics';
import { useScreenSize } from '../theme/useScreenSize';
import { useTheme } from '../theme/useTheme';

/** Reads `title`, `icon` and an optional `Badge` component from each route's options. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();

  function selectRoute(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, icon, Badge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => selectRoute(route)}
          >
            <View style={[styles.iconFrame, isNarrow && styles.narrowIconFrame]}>
              {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accentContainer }]} />}
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={isSelected ? 'accentText' : 'textSecondary'}
              />
              {Badge && (
                <View style={styles.badge}>
                  <Badge />
                </View>
              )}
            </View>
            <AppText size={isNarrow ? 'micro' : 'caption'} weight={isSelected ? 'bold' : 'medium'} numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  iconFrame: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
  narrowIconFrame: { width: 52 },
  indicator: { position: 'absolute', width: '100%', height: 32, borderRadius: RADII.lg },
  badge: { position: 'absolute', top: -3, end: 4 },
});
