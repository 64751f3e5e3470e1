import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AvailabilityPill from '../../../components/AvailabilityPill';
import Avatar from '../../../components/Avatar';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

export default function MemberRow({ user, openCount, onTransferAll }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Avatar id={user.id} name={user.name} size={40} />
      <View accessible style={styles.lines}>
        <View style={styles.nameLine}>
          <UserText size="title" weight="medium" numberOfLines={1}>
            {user.name}
          </UserText>
          <AvailabilityPill availability={user.availability} />
        </View>
        <AppText size="label" color="textSecondary">
          {t('transfer.openCount', { count: openCount })}
        </AppText>
      </View>
      {openCount > 0 && (
        <Touchable
          aria-label={t('teamOverview.transferAllFrom', { name: user.name })}
          style={styles.action}
          onPress={() => onTransferAll(user)}
        >
          <AppText weight="medium" color="accentText">
            {t('teamOverview.transferAll')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 2 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: '30%', justifyContent: 'center' },
});
