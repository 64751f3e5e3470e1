import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import Banner from './Banner';

/** Says so when a screen still shows data whose `query` has failed. */
export default function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  if (query.status !== 'error') {
    return null;
  }
  return (
    <Banner
      message={t('loadState.staleMessage')}
      action={{ label: t('common.retry'), onPress: query.retryLoad }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
