import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useScreenSize } from '../theme/useScreenSize';
import IconButton from './IconButton';
import UserText from './UserText';

/** Shows `title`, or `children` in its position. `actions` are icon buttons at the end. */
export default function ScreenHeader({ title, backLabel, onBack, actions, children }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();

  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="arrow-back" label={backLabel ?? t('common.back')} onPress={onBack} />}
      <View style={styles.content}>
        {children}
        {Boolean(title) && (
          <UserText role="heading" size={isNarrow && onBack ? 'heading' : 'display'} weight="bold" numberOfLines={2}>
            {title}
          </UserText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.md, paddingEnd: 6 },
  headerWithBack: { paddingStart: SPACING.xs },
  content: { flex: 1, paddingHorizontal: SPACING.xs },
});
