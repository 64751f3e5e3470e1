import { isNamedVariable } from '@dostika/domain/templates';
import { getFieldSection, isMediaField, MAX_TEMPLATE_VALUE_LENGTH } from '@dostika/domain/templateValues';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '../../../components/joinLabels';
import TextField from '../../../components/TextField';
import { translateError } from '../../../i18n/translateError';
import { findFieldViolation } from '../templateFormValues';
import TemplateMediaField from './TemplateMediaField';

function getValueName(t, field) {
  if (isMediaField(field)) {
    return t(`messageTypes.${field.kind}`);
  }
  if (field.kind === 'code') {
    return t('templatePicker.code');
  }
  if (field.part === 'button') {
    return t('templatePicker.linkEnding');
  }
  return isNamedVariable(field.name)
    ? field.name.replaceAll('_', ' ')
    : t('templatePicker.value', { number: field.name });
}

function getFieldLabel(t, language, field) {
  const { cardIndex, part, buttonIndex } = field;
  return joinLabels([
    cardIndex !== null && t('templatePicker.card', { number: cardIndex + 1 }),
    part === 'button' ? getFieldSection(language, field).buttons[buttonIndex].text : t(`templatePicker.parts.${part}`),
    getValueName(t, field),
  ]);
}

/** The input for one entry of `listTemplateFields`. */
export default function TemplateField({ control, language, field }) {
  const { t } = useTranslation();

  function validateValue(formValue, formValues) {
    const violation = findFieldViolation(language, formValues, field);
    return violation ? translateError(t, violation) : true;
  }
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: field.key, rules: { validate: validateValue } });
  const sharedProps = { label: getFieldLabel(t, language, field), errorText: error?.message };
  const sample = language.samples[field.key];

  return isMediaField(field) ? (
    <TemplateMediaField {...sharedProps} kind={field.kind} file={value} onChange={onChange} />
  ) : (
    <TextField
      {...sharedProps}
      ref={ref}
      value={value ?? ''}
      placeholder={sample && t('templatePicker.sample', { sample })}
      maxLength={MAX_TEMPLATE_VALUE_LENGTH}
      autoCapitalize={field.part === 'button' || field.kind === 'code' ? 'none' : 'sentences'}
      autoCorrect={false}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
