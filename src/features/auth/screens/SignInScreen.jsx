import { emailSchema } from '@dostika/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import * as z from 'zod/mini';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { translateError } from '../../../i18n/translateError';
import { selectSessionEndReason } from '../../../store/session/sessionSlice';
import { signInWithPassword } from '../../../store/session/signInThunks';
import { SPACING } from '../../../theme/metrics';
import AuthError from '../components/AuthError';
import AuthLayout from '../components/AuthLayout';
import EmailField from '../components/EmailField';
import PasswordField from '../components/PasswordField';
import { getSignInRoute } from '../getSignInRoute';

const credentialsSchema = z.object({ email: emailSchema, password: z.string().check(z.minLength(1, 'required')) });

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const endReason = useSelector(selectSessionEndReason);
  const { control, handleSubmit, getValues, resetField, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const signIn = useAsyncAction(
    async (credentials) => {
      const route = getSignInRoute(await dispatch(signInWithPassword(credentials)));
      navigation.navigate(route.name, route.params);
      resetField('password');
    },
    { isErrorInline: true },
  );
  const submitForm = handleSubmit(signIn.runAction);

  const footer = (
    <>
      <AuthError action={signIn} onRetry={submitForm} />
      <Button label={t('auth.continue')} isPending={signIn.isPending} onPress={submitForm} />
      <Button variant="text" label={t('invitation.open')} onPress={() => navigation.navigate('InvitationCode')} />
    </>
  );

  return (
    <AuthLayout title={t('auth.signInTitle')} message={t('auth.signInMessage')} footer={footer}>
      {endReason && <Banner tone="warning" message={translateError(t, { reason: endReason })} />}
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <View>
        <PasswordField
          control={control}
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          style={styles.forgotPassword}
          onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: SPACING.xs, marginEnd: -SPACING.sm },
});
