import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import { selectOutboxEntries } from '../../../store/outbox/outboxSlice';
import { SPACING } from '../../../theme/metrics';

export default function FailedEntriesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFailedEntry = useSelector((state) => selectOutboxEntries(state).some(({ status }) => status !== 'pending'));
  if (!hasFailedEntry) {
    return null;
  }
  return (
    <Banner
      message={t('unsent.failedBanner')}
      action={{ label: t('unsent.review'), onPress: () => navigation.navigate('UnsentItems') }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
