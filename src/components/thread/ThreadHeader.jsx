import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import ScreenHeader from '../ScreenHeader';
import Touchable from '../Touchable';
import UserText from '../UserText';

/** With `onPress`, the avatar and title are a button that `hint` describes. */
export default function ThreadHeader({ avatar, title, subtitle, hint, actions, onPress }) {
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <ScreenHeader actions={actions} onBack={navigation.goBack}>
        <Touchable accessibilityHint={hint} disabled={!onPress} style={styles.identity} onPress={() => onPress()}>
          {avatar}
          <View style={styles.text}>
            <UserText role="heading" size="title" weight="semibold" numberOfLines={1}>
              {title}
            </UserText>
            <AppText size="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          </View>
        </Touchable>
      </ScreenHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  identity: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
