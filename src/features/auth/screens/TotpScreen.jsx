import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import AuthLayout from '../components/AuthLayout';
import TotpCodeForm from '../components/TotpCodeForm';

export default function TotpScreen({ navigation }) {
  const { t } = useTranslation();
  const footer = (
    <Button variant="text" label={t('auth.useRecoveryCode')} onPress={() => navigation.navigate('RecoveryCode')} />
  );

  return (
    <AuthLayout title={t('auth.totpTitle')} message={t('auth.totpMessage')} footer={footer} onBack={navigation.goBack}>
      <TotpCodeForm autoFocus />
    </AuthLayout>
  );
}
