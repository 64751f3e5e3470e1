import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Avatar from './Avatar';
import Icon from './Icon';
import Touchable from './Touchable';
import { getTextDirection } from '../i18n/textDirection';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useScreenSize } from '../theme/useScreenSize';
import { useTheme } from '../theme/useTheme';

/** The avatar and name, then `children`, then a tile for each of `quickActions`: `{ label, icon, onPress }` or falsy. */
export default function RecordProfile({ id, name, icon, quickActions, children }) {
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();

  return (
    <View style={styles.profile}>
      <Avatar id={id} name={name} icon={icon} size={84} />
      <AppText role="heading" size="display" weight="bold" textDirection={getTextDirection(name)} style={styles.name}>
        {name}
      </AppText>
      {children}
      <View style={[styles.actions, { gap: isNarrow ? SPACING.xs : SPACING.sm }]}>
        {quickActions.filter(Boolean).map((action) => (
          <Touchable
            key={action.label}
            style={[styles.action, isNarrow && styles.narrowAction, { backgroundColor: colors.accentContainer }]}
            onPress={() => action.onPress()}
          >
            <Icon name={action.icon} size={22} color="accentText" />
            <AppText size={isNarrow ? 'micro' : 'caption'} weight="medium" color="accentText" numberOfLines={1}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingHorizontal: SPACING.lg },
  name: { marginTop: SPACING.sm, textAlign: 'center' },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.lg,
    marginBottom: SPACING.md,
  },
  action: {
    flexGrow: 1,
    minWidth: 58,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.lg,
  },
  narrowAction: { minWidth: MIN_TOUCH_SIZE },
});
