import { nameSchema, passwordSchema } from '@dostika/domain/administrationSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import * as z from 'zod/mini';

import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { runOperation } from '../../../store/operations/runOperation';
import { signInWithPassword } from '../../../store/session/signInThunks';
import AuthError from '../components/AuthError';
import AuthLayout from '../components/AuthLayout';
import PasswordField from '../components/PasswordField';
import { getSignInRoute } from '../getSignInRoute';

const accountSchema = z.object({ name: nameSchema, password: passwordSchema });

export default function AcceptInvitationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { code, email, workspaceName } = route.params;
  // The code works once, so a retry after a failed sign-in must skip it.
  const [isAccepted, setIsAccepted] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(accountSchema),
    defaultValues: { name: '', password: '' },
  });

  const acceptance = useAsyncAction(
    async ({ name, password }) => {
      if (!isAccepted) {
        await dispatch(runOperation('acceptInvitation', { code, name, password }));
        setIsAccepted(true);
      }
      const nextRoute = getSignInRoute(await dispatch(signInWithPassword({ email, password })));
      navigation.reset({ routes: [{ name: 'SignIn' }, nextRoute] });
    },
    { isErrorInline: true },
  );
  const submitForm = handleSubmit(acceptance.runAction);

  const footer = (
    <>
      <AuthError action={acceptance} onRetry={submitForm} />
      <Button label={t('invitation.createAccount')} isPending={acceptance.isPending} onPress={submitForm} />
    </>
  );
  return (
    <AuthLayout
      title={t('invitation.joinTitle', { workspaceName })}
      message={t('invitation.joinMessage', { email })}
      footer={footer}
      onBack={navigation.goBack}
    >
      <FormTextField
        isUnderlined
        control={control}
        name="name"
        label={t('invitation.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        label={t('invitation.password')}
        hint={t('validation.password-too-short')}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
    </AuthLayout>
  );
}
