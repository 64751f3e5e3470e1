import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconTile from '../../../components/IconTile';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** The post that a comment is on. Its picture's link expires, and the icon beneath then shows. */
export default function PostCard({ post: { text, url, imageUrl }, onOpenUrl }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      role="link"
      accessibilityHint={t('comments.openPost')}
      disabled={!url}
      style={[styles.card, { backgroundColor: colors.surface }]}
      onPress={() => onOpenUrl(url)}
    >
      <View>
        <IconTile icon="newspaper-outline" radius={RADII.sm} />
        {imageUrl && (
          <Image source={imageUrl} recyclingKey={imageUrl} style={[StyleSheet.absoluteFill, styles.image]} />
        )}
      </View>
      <UserText size="label" color="textSecondary" numberOfLines={2}>
        {text || t('comments.openPost')}
      </UserText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: SPACING.xs,
    padding: 6,
    borderRadius: RADII.md,
  },
  image: { borderRadius: RADII.sm },
});
