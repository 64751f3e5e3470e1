import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormLayout from '../../../components/FormLayout';
import IconButton from '../../../components/IconButton';
import LeaveFormGuard from '../../../components/LeaveFormGuard';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { getTemplateLanguageName, getTemplateTitle } from '../../../components/templates/templateLabels';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';
import { useDraftForm } from '../hooks/useDraftForm';
import ContentFields from './ContentFields';
import DraftPreview from './DraftPreview';
import DraftRevalidation from './DraftRevalidation';
import IdentityFields from './IdentityFields';

/** `template` is missing for a new template, and `language` also for a new language. */
export default function DraftForm({ target, initialDraft, template, language }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, isDirty, pendingAction, errorText, saveDraft, submitDraft } = useDraftForm(target, initialDraft);
  const { isShort } = useScreenSize();
  const [isPreviewShown, setIsPreviewShown] = useState(!isShort);

  const previewToggle = (
    <IconButton
      icon={isPreviewShown ? 'eye-off-outline' : 'eye-outline'}
      label={isPreviewShown ? t('templateEditor.hidePreview') : t('templateEditor.showPreview')}
      onPress={() => setIsPreviewShown(!isPreviewShown)}
    />
  );
  const footer = (
    <>
      {errorText && <Banner message={errorText} />}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          label={t('templateEditor.saveDraft')}
          isPending={pendingAction === 'save'}
          style={styles.button}
          onPress={saveDraft}
        />
        <Button
          label={t('templateEditor.submit')}
          isPending={pendingAction === 'submit'}
          style={styles.button}
          onPress={submitDraft}
        />
      </View>
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        title={
          template
            ? `${getTemplateLanguageName(initialDraft.code)} · ${getTemplateTitle(template)}`
            : t('templates.new')
        }
        actions={previewToggle}
        onBack={navigation.goBack}
      />
      <FormProvider {...form}>
        {isPreviewShown && <DraftPreview />}
        <FormLayout footer={footer}>
          {language?.status === 'approved' && (
            <Banner tone="info" icon="information-circle-outline" message={t('templateEditor.editLimit')} />
          )}
          <IdentityFields template={template} language={language} />
          <ContentFields />
        </FormLayout>
        <DraftRevalidation />
      </FormProvider>
      <LeaveFormGuard isActive={isDirty && !pendingAction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
