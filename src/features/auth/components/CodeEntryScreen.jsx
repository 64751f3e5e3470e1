import { accessCodeSchema } from '@dostika/domain/administrationSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import AuthError from './AuthError';
import AuthLayout from './AuthLayout';

const formSchema = z.object({ code: accessCodeSchema });

/** Asks for one typed code and passes it to `action`. */
export default function CodeEntryScreen({ title, message, label, submitLabel, initialCode = '', action }) {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), values: { code: initialCode } });
  const submitForm = handleSubmit(({ code }) => action.runAction(code));

  const footer = (
    <>
      <AuthError action={action} onRetry={submitForm} />
      <Button label={submitLabel} isPending={action.isPending} onPress={submitForm} />
    </>
  );
  return (
    <AuthLayout title={title} message={message} footer={footer} onBack={navigation.goBack}>
      <FormTextField
        isUnderlined
        autoFocus={initialCode === ''}
        control={control}
        name="code"
        label={label}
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
