import { useTranslation } from 'react-i18next';

import { verifyRecoveryCode } from '../../../store/session/signInThunks';
import CodeEntryScreen from '../components/CodeEntryScreen';
import { useSecondFactor } from '../hooks/useSecondFactor';

export default function RecoveryCodeScreen() {
  const { t } = useTranslation();
  const verification = useSecondFactor(verifyRecoveryCode);

  return (
    <CodeEntryScreen
      title={t('auth.recoveryTitle')}
      message={t('auth.recoveryMessage')}
      label={t('auth.recoveryCode')}
      submitLabel={t('auth.signIn')}
      action={verification}
    />
  );
}
