import { MAX_NAME_LENGTH, resolvePhoneEntry } from '@dostika/domain/contacts';
import { mailboxSchema } from '@dostika/domain/emails';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';
import PhoneField from '../../../components/PhoneField';
import RecordForm from '../../../components/RecordForm';
import TextField from '../../../components/TextField';
import { useDefaultCountry } from '../../../hooks/useDefaultCountry';
import { useSaveRecord } from '../../../hooks/useSaveRecord';
import { createContact, updateContact } from '../../../store/contacts/contactThunks';
import { convertToContactInput, createContactFormSchema, createContactFormValues } from '../contactFormValues';
import AddressListField from './AddressListField';
import CompanyField from './CompanyField';
import DuplicateWarning from './DuplicateWarning';
import TagsField from './TagsField';

/** A `contact` without an `id` holds the initial values of a new one. */
export default function ContactForm({ contact }) {
  const { t } = useTranslation();
  const country = useDefaultCountry();
  const contactId = contact.id;
  const [defaultValues] = useState(() => createContactFormValues(contact, country));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createContactFormSchema(contactId ? contact.phones : [])),
    defaultValues,
  });
  const saving = useSaveRecord({
    recordId: contactId,
    initialFields: convertToContactInput(defaultValues),
    createRecord: createContact,
    updateRecord: updateContact,
    getDetailRoute: (id) => ({ name: 'Contact', params: { contactId: id } }),
  });

  function renderPhone(fieldProps) {
    return (
      <>
        <PhoneField {...fieldProps} />
        <DuplicateWarning field="phones" address={resolvePhoneEntry(fieldProps.value)} contactId={contactId} />
      </>
    );
  }

  function renderEmail({ onChange, ...fieldProps }) {
    return (
      <>
        <TextField
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={onChange}
          {...fieldProps}
        />
        <DuplicateWarning
          field="emails"
          address={mailboxSchema.safeParse(fieldProps.value).data}
          contactId={contactId}
        />
      </>
    );
  }

  return (
    <RecordForm
      title={contactId ? t('contacts.edit') : t('contacts.new')}
      saving={saving}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => saving.runAction(convertToContactInput(values)))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!contactId}
        maxLength={MAX_NAME_LENGTH}
      />
      <AddressListField
        control={control}
        name="phones"
        label={t('contacts.phone')}
        addLabel={t('contacts.addPhone')}
        blankValue={{ number: '', country }}
        renderField={renderPhone}
      />
      <AddressListField
        control={control}
        name="emails"
        label={t('contacts.email')}
        addLabel={t('contacts.addEmail')}
        blankValue=""
        renderField={renderEmail}
      />
      <CompanyField control={control} />
      <TagsField control={control} />
    </RecordForm>
  );
}
