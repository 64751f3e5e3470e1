import { getEditRefusalReason } from '@dostika/domain/templateEditing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import FormLayout from '../../../components/FormLayout';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { getTemplateLanguageName, getTemplateTitle } from '../../../components/templates/templateLabels';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { SPACING } from '../../../theme/metrics';
import LanguageStatus from '../components/LanguageStatus';
import SamplePreview from '../components/SamplePreview';
import TemplateLanguageSheet from '../components/TemplateLanguageSheet';
import TemplateMenu from '../components/TemplateMenu';

export default function TemplateScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useLiveDocument('templates', params.templateId);
  const [isAddingLanguage, setIsAddingLanguage] = useState(false);
  const template = query.document;
  if (!template) {
    return <RecordLoadScreen query={query} />;
  }

  const language = template.languages.find(({ code }) => code === params.languageCode) ?? template.languages[0];
  const refusalReason = getEditRefusalReason(language);

  function openEditor(languageCode) {
    navigation.navigate('TemplateEditor', { templateId: template.id, languageCode, sourceCode: language.code });
  }

  const footer = (
    <View style={styles.row}>
      {refusalReason !== 'template-read-only' && (
        <Button
          variant="tonal"
          label={t('templates.addLanguage')}
          style={styles.button}
          onPress={() => setIsAddingLanguage(true)}
        />
      )}
      {!refusalReason && (
        <Button label={t('common.edit')} style={styles.button} onPress={() => openEditor(language.code)} />
      )}
    </View>
  );
  return (
    <Screen>
      <ScreenHeader
        title={getTemplateTitle(template)}
        actions={
          <TemplateMenu
            template={template}
            language={language}
            onDeleted={() => navigation.isFocused() && navigation.goBack()}
          />
        }
        onBack={navigation.goBack}
      />
      <FormLayout footer={footer}>
        <View style={[styles.row, styles.languages]}>
          {template.languages.map(({ code, status }) => (
            <Chip
              key={code}
              label={`${getTemplateLanguageName(code)} · ${t(`templates.statuses.${status}`)}`}
              isActive={code === language.code}
              onPress={() => navigation.setParams({ languageCode: code })}
            />
          ))}
        </View>
        <LanguageStatus language={language} />
        <SamplePreview language={language} />
      </FormLayout>
      {isAddingLanguage && (
        <TemplateLanguageSheet template={template} onChange={openEditor} onClose={() => setIsAddingLanguage(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  languages: { rowGap: 0, marginBottom: -SPACING.sm },
  button: { flexGrow: 1 },
});
