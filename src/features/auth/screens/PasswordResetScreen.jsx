import { emailSchema } from '@dostika/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import * as z from 'zod/mini';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { requestPasswordReset } from '../../../store/session/signInThunks';
import AuthError from '../components/AuthError';
import AuthLayout from '../components/AuthLayout';
import EmailField from '../components/EmailField';

const resetSchema = z.object({ email: emailSchema });

export default function PasswordResetScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: route.params.email },
  });

  const reset = useAsyncAction(
    async ({ email }) => {
      await dispatch(requestPasswordReset({ email, language: i18n.language }));
      setRecipientEmail(email);
    },
    { isErrorInline: true },
  );
  const submitForm = handleSubmit(reset.runAction);

  if (recipientEmail) {
    return (
      <Screen>
        <EmptyState
          icon="mail-unread-outline"
          title={t('auth.resetSentTitle')}
          message={t('auth.resetSentMessage', { email: recipientEmail })}
          action={{ label: t('auth.backToSignIn'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <AuthError action={reset} onRetry={submitForm} />
      <Button label={t('auth.sendResetLink')} isPending={reset.isPending} onPress={submitForm} />
    </>
  );
  return (
    <AuthLayout
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage')}
      footer={footer}
      onBack={navigation.goBack}
    >
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={() => submitForm()} />
    </AuthLayout>
  );
}
