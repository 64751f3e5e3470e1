import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { convertEditorHtmlToText, convertTextToHtml } from '@dostika/domain/emailHtml';
import { emailFormSchema } from '@dostika/domain/emails';
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { useDraft } from '../../../hooks/useDraft';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { selectDraft } from '../../../store/drafts/draftsSlice';

// The plain draft wins when something other than the editor has changed it.
function restoreValues(defaultHeaders, savedJson, savedText) {
  const { html = '', ...headers } = JSON.parse(savedJson || '{}');
  return {
    ...defaultHeaders,
    ...headers,
    html: convertEditorHtmlToText(html) === savedText ? html : convertTextToHtml(savedText),
  };
}

/**
 * A message draft with an email's headers and HTML, which are saved beside its text.
 * `onSend({ body, files, email })` queues it.
 */
export function useEmailDraft({ draftId, defaultHeaders, onSend }) {
  const savedValues = useDraft(`emails/${draftId}`);
  const savedText = useSelector((state) => selectDraft(state, draftId));
  const [initialValues] = useState(() => restoreValues(defaultHeaders, savedValues.text, savedText));
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(emailFormSchema) });

  const draft = useMessageDraft({
    draftId,
    policy: getChannelPolicy('email'),
    async onSend(content) {
      const { html, ...headers } = form.getValues();
      await onSend({ ...content, email: { ...emailFormSchema.parse(headers), html } });
      savedValues.clearDraft();
    },
  });

  const saveValues = useEffectEvent(({ html, ...headers }) => {
    const text = convertEditorHtmlToText(html);
    draft.setText(text);
    savedValues.setText(text === '' && isEqual(headers, defaultHeaders) ? '' : JSON.stringify({ ...headers, html }));
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => saveValues(values) }),
    [form],
  );

  return { ...draft, form, initialHtml: initialValues.html, isSending: form.formState.isSubmitting };
}
