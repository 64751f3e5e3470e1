import { emailLinkSchema } from '@dostika/domain/emails';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import FormTextField from '../../../../components/FormTextField';
import Sheet from '../../../../components/Sheet';
import { SPACING } from '../../../../theme/metrics';

function LinkForm({ onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { url: '', text: '' },
    resolver: zodResolver(emailLinkSchema),
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="url"
        label={t('email.linkUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="text" label={t('email.linkText')} />
      <Button label={t('email.insertLink')} onPress={handleSubmit(onSubmit)} />
    </View>
  );
}

export default function LinkSheet({ onInsert, onClose }) {
  const { t } = useTranslation();

  function insertLink(link) {
    onClose();
    onInsert(link);
  }

  return (
    <Sheet title={t('email.addLink')} onClose={onClose}>
      <LinkForm onSubmit={insertLink} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
