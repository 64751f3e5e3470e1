import { listTemplateFields, renderTemplate } from '@dostika/domain/templateValues';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import FormLayout from '../../../components/FormLayout';
import LeaveFormGuard from '../../../components/LeaveFormGuard';
import { getTemplateLanguageName } from '../../../components/templates/templateLabels';
import TemplatePreview from '../../../components/templates/TemplatePreview';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { SPACING } from '../../../theme/metrics';
import { readTemplateForm } from '../templateFormValues';
import TemplateField from './TemplateField';

/** `onSubmit` receives `{ language, values, files }`. */
export default function TemplateForm({ languages, recipientName, onSubmit, onOpenConversation }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [languageCode, setLanguageCode] = useState(null);
  const language = languages.find(({ code }) => code === languageCode) ?? languages[0];
  const { control, handleSubmit, formState } = useForm({ mode: 'onChange' });
  const { values, files } = readTemplateForm(language, useWatch({ control }));
  const fields = listTemplateFields(language);
  const { submitCount, errors } = formState;

  const sending = useAsyncAction(
    handleSubmit(() => onSubmit({ language, values, files })),
    { isErrorInline: true },
  );
  const heldConversationId = sending.error?.details.conversationId;
  const hasInvalidField = submitCount > 0 && fields.some(({ key }) => errors[key]);
  const errorText = hasInvalidField ? t('templatePicker.incomplete') : sending.errorText;

  const footer = (
    <>
      {errorText && (
        <Banner
          message={errorText}
          action={
            heldConversationId && {
              label: t('startConversation.open'),
              onPress: () => onOpenConversation(heldConversationId),
            }
          }
        />
      )}
      <Button
        icon="send"
        label={t('templatePicker.sendTo', { name: recipientName })}
        isPending={sending.isPending}
        onPress={sending.runAction}
      />
    </>
  );
  return (
    <FormLayout footer={footer}>
      {languages.length > 1 && (
        <View style={styles.languages}>
          {languages.map(({ code }) => (
            <Chip
              key={code}
              label={getTemplateLanguageName(code)}
              isActive={code === language.code}
              onPress={() => setLanguageCode(code)}
            />
          ))}
        </View>
      )}
      <TemplatePreview content={renderTemplate(language, values)} attachments={files} onOpenUrl={openUrl} />
      {fields.map((field) => (
        <TemplateField key={`${language.code}/${field.key}`} control={control} language={language} field={field} />
      ))}
      <LeaveFormGuard isActive={Object.values(values).some(Boolean) && !sending.isPending && !heldConversationId} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginBottom: -SPACING.sm },
});
