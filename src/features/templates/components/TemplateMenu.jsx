import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';
import { getTemplateLanguageName } from '../../../components/templates/templateLabels';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { runOperation } from '../../../store/operations/runOperation';

export default function TemplateMenu({ template, language, onDeleted }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenAction, setChosenAction] = useState(null);
  const languageKey = { templateId: template.id, languageCode: language.code };

  const actions = [
    language.externalId &&
      language.draft && {
        label: t('templates.discardChanges'),
        icon: 'arrow-undo-outline',
        message: t('templates.discardMessage'),
        confirmLabel: t('common.discard'),
        request: runOperation('discardTemplateChanges', languageKey),
      },
    template.languages.length > 1 && {
      label: t('templates.deleteLanguage', { language: getTemplateLanguageName(language.code) }),
      icon: 'language-outline',
      message: t('templates.deleteLanguageMessage'),
      request: runOperation('deleteTemplate', languageKey),
    },
    {
      label: t('templates.delete'),
      icon: 'trash-outline',
      message: t('templates.deleteMessage'),
      request: runOperation('deleteTemplate', { templateId: template.id }),
      onDone: onDeleted,
    },
  ].filter(Boolean);

  const confirmation = useAsyncAction(
    async () => {
      await dispatch(chosenAction.request);
      setChosenAction(null);
      chosenAction.onDone?.();
    },
    { isErrorInline: true },
  );

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          actions={actions.map((action) => ({ ...action, isDanger: true, onPress: () => setChosenAction(action) }))}
          onClose={() => setIsOpen(false)}
        />
      )}
      {chosenAction && (
        <ConfirmDialog
          icon={chosenAction.icon}
          title={chosenAction.label}
          message={chosenAction.message}
          confirmLabel={chosenAction.confirmLabel ?? t('common.delete')}
          isPending={confirmation.isPending}
          errorText={confirmation.errorText}
          onConfirm={confirmation.runAction}
          onCancel={() => setChosenAction(null)}
        />
      )}
    </>
  );
}
