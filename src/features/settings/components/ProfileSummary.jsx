import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import SkeletonList from '../../../components/SkeletonList';
import UserText from '../../../components/UserText';
import { selectCurrentUser } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';

export default function ProfileSummary() {
  const { t } = useTranslation();
  const user = useSelector(selectCurrentUser);
  if (!user) {
    return <SkeletonList rowCount={1} />;
  }
  const role = t(`roles.${user.role}`);

  return (
    <View style={styles.profile}>
      <Avatar id={user.id} name={user.name} size={58} />
      <View style={styles.text}>
        <UserText size="heading" weight="semibold" numberOfLines={1}>
          {user.name}
        </UserText>
        <AppText size="label" color="textSecondary">
          {user.extension ? t('more.roleWithExtension', { role, extension: user.extension }) : role}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  text: { flex: 1 },
});
