import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../../components/Banner';
import { SPACING } from '../../../theme/metrics';

/** Shows the error of `action`, with the step that resolves it when there is one. */
export default function AuthError({ action, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!action.error) {
    return null;
  }

  function getRemedy({ reason, isRetryable }) {
    if (reason === 'password-required') {
      return { label: t('auth.startAgain'), onPress: () => navigation.popToTop() };
    }
    return isRetryable ? { label: t('common.retry'), onPress: onRetry } : undefined;
  }

  return <Banner message={action.errorText} action={getRemedy(action.error)} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.xs },
});
