import { recoveryCodeSchema } from '@dostika/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import { verifyRecoveryCode } from '../../../store/session/signInThunks';
import AuthError from '../components/AuthError';
import AuthLayout from '../components/AuthLayout';
import { useSecondFactor } from '../hooks/useSecondFactor';

const formSchema = z.object({ code: recoveryCodeSchema });

export default function RecoveryCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const verification = useSecondFactor(verifyRecoveryCode);
  const submitForm = handleSubmit(({ code }) => verification.runAction(code));

  const footer = (
    <>
      <AuthError action={verification} onRetry={submitForm} />
      <Button label={t('auth.signIn')} isPending={verification.isPending} onPress={submitForm} />
    </>
  );
  return (
    <AuthLayout
      title={t('auth.recoveryTitle')}
      message={t('auth.recoveryMessage')}
      footer={footer}
      onBack={navigation.goBack}
    >
      <FormTextField
        autoFocus
        isUnderlined
        control={control}
        name="code"
        label={t('auth.recoveryCode')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
    </AuthLayout>
  );
}
