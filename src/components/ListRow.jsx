import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';
import UserText from './UserText';

/** A settings, menu or picker row. It starts with `icon` or a `leading` element, and is a button with `onPress`. */
export default function ListRow({ title, subtitle, icon, leading, trailing, isDanger = false, onPress, ...props }) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDanger ? 'danger' : 'textSecondary'} />}
      {leading}
      <View style={styles.text}>
        <UserText
          size="title"
          weight={leading ? 'medium' : 'regular'}
          color={isDanger ? 'danger' : 'textPrimary'}
          numberOfLines={2}
        >
          {title}
        </UserText>
        {Boolean(subtitle) && (
          <UserText size="label" color="textSecondary">
            {subtitle}
          </UserText>
        )}
      </View>
      {trailing}
    </>
  );
  const style = [styles.row, leading && styles.rowWithLeading];

  return onPress ? (
    <Touchable hasHighlight style={style} onPress={() => onPress()} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  rowWithLeading: { gap: SPACING.md },
  text: { flex: 1 },
});
