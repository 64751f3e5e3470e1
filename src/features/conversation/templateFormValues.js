import { getAttachmentKind } from '@dostika/domain/attachments';
import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { findFileViolation } from '@dostika/domain/messageLimits';
import { findTemplateValueViolation, isMediaField, listTemplateFields } from '@dostika/domain/templateValues';

/** The form holds a draft file for each media field. Returns the template's `values` and those `files`. */
export function readTemplateForm(language, formValues) {
  const values = {};
  const files = [];
  for (const field of listTemplateFields(language)) {
    const formValue = formValues[field.key];
    if (isMediaField(field) && formValue) {
      files.push(formValue);
      values[field.key] = formValue.id;
    } else {
      values[field.key] = formValue ?? '';
    }
  }
  return { values, files };
}

export function findFieldViolation(language, formValues, field) {
  const file = isMediaField(field) && formValues[field.key];
  if (!file) {
    return findTemplateValueViolation(language, readTemplateForm(language, formValues).values, field);
  }
  return getAttachmentKind(file) === field.kind
    ? findFileViolation(getChannelPolicy('whatsapp'), file)
    : { reason: 'template-media-mismatch', details: {} };
}
