import { listDraftViolations } from '@dostika/domain/templateValidation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../../../components/haptics';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { runOperation } from '../../../store/operations/runOperation';
import { saveTemplateDraft } from '../../../store/templates/templateThunks';
import { readDraft } from '../draftFormValues';

// i18next would interpolate these if the texts spelled them out.
const VARIABLE_EXAMPLES = { first: '{{1}}', second: '{{2}}' };

function validateValues(t, values) {
  const errors = {};
  for (const { path, reason, details } of listDraftViolations(readDraft(values))) {
    const message = t([`templateRules.${reason}`, `errors.${reason}`], {
      replace: { ...VARIABLE_EXAMPLES, ...details },
    });
    set(errors, path, { type: reason, message });
  }
  return { values, errors };
}

/** `target` is `{ channelId, templateId, isNewLanguage }`. `pendingAction` is `save`, `submit` or null. */
export function useDraftForm(target, initialDraft) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [lastAction, setLastAction] = useState(null);
  const form = useForm({
    defaultValues: { ...initialDraft, hasCarousel: initialDraft.cards.length > 0 },
    mode: 'onTouched',
    resolver: (values) => validateValues(t, values),
  });
  const { errors, isDirty, isSubmitted } = form.formState;

  const saving = useAsyncAction(
    async (action) => {
      const values = form.getValues();
      const draft = readDraft(values);
      const languageKey = { templateId: target.templateId, languageCode: draft.code };
      await dispatch(saveTemplateDraft({ ...target, draft }));
      if (action === 'submit') {
        // The draft is stored, so leaving after a refusal loses nothing.
        form.reset(values, { keepValues: true, keepIsSubmitted: true });
        await dispatch(runOperation('submitTemplate', languageKey));
      }
      playSuccessHaptic();
      if (navigation.isFocused()) {
        navigation.popTo('Template', languageKey);
      }
    },
    { isErrorInline: true },
  );

  function startSaving(action) {
    setLastAction(action);
    return saving.runAction(action);
  }

  async function saveDraft() {
    if (await form.trigger('name', { shouldFocus: true })) {
      await startSaving('save');
    }
  }

  return {
    form,
    isDirty,
    pendingAction: saving.isPending ? lastAction : null,
    errorText: isSubmitted && Object.keys(errors).length > 0 ? t('errors.invalid-template') : saving.errorText,
    saveDraft,
    submitDraft: form.handleSubmit(() => startSaving('submit')),
  };
}
