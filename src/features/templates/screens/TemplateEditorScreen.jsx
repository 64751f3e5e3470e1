import { createTemplateDraft, getLanguageDraft } from '@dostika/domain/templateDrafts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { selectDocument } from '../../../store/documents/documentSelectors';
import DraftForm from '../components/DraftForm';

/**
 * With `channelId` it starts a template. Otherwise it edits `languageCode` of `templateId`, which the previous screen
 * has loaded; a language that the template lacks starts as a copy of `sourceCode`.
 */
export default function TemplateEditorScreen({ route: { params } }) {
  const { i18n } = useTranslation();
  const { generateId } = usePlatformAdapters();
  const [templateId] = useState(() => params.templateId ?? generateId());
  // A teammate's change or deletion must not replace the open form.
  const [template] = useState(useSelector((state) => selectDocument(state, 'templates', templateId)));

  const { languageCode = i18n.language, sourceCode = languageCode, channelId = template.channelId } = params;
  const findLanguage = (code) => template?.languages.find((candidate) => candidate.code === code);
  const language = findLanguage(languageCode);
  const sourceDraft = template ? getLanguageDraft(template, findLanguage(sourceCode)) : createTemplateDraft();

  return (
    <DraftForm
      target={{ channelId, templateId, isNewLanguage: !language }}
      initialDraft={{ ...sourceDraft, code: languageCode }}
      template={template}
      language={language}
    />
  );
}
