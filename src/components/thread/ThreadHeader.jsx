import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useScreenSize } from '../../theme/useScreenSize';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import ScreenHeader from '../ScreenHeader';
import Touchable from '../Touchable';
import UserText from '../UserText';

/**
 * With `onPress`, the avatar and title are a button that `hint` describes. On a narrow screen `subtitle` has its own
 * row, because `actions` leave too little width for it.
 */
export default function ThreadHeader({ avatar, title, subtitle, hint, actions, onPress }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isNarrow } = useScreenSize();
  const subtitleText = (
    <AppText size="caption" color="textSecondary" numberOfLines={1}>
      {subtitle}
    </AppText>
  );

  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <ScreenHeader actions={actions} onBack={navigation.goBack}>
        <Touchable accessibilityHint={hint} disabled={!onPress} style={styles.identity} onPress={() => onPress()}>
          {avatar}
          <View style={styles.text}>
            <UserText
              role="heading"
              size={isNarrow ? 'body' : 'title'}
              weight="semibold"
              numberOfLines={isNarrow ? 2 : 1}
            >
              {title}
            </UserText>
            {!isNarrow && subtitleText}
          </View>
        </Touchable>
      </ScreenHeader>
      {isNarrow && Boolean(subtitle) && <View style={styles.subtitleRow}>{subtitleText}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  identity: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  subtitleRow: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
