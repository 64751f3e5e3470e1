import { companySchema, MAX_NAME_LENGTH } from '@dostika/domain/contacts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useSaveRecord } from '../../../hooks/useSaveRecord';
import { createCompany, updateCompany } from '../../../store/contacts/contactThunks';

function CompanyForm({ company = { name: '', domain: null, notes: '' } }) {
  const { t } = useTranslation();
  const { id, name, domain, notes } = company;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: { name, domain: domain ?? '', notes },
  });
  const saving = useSaveRecord({
    recordId: id,
    initialFields: company,
    createRecord: createCompany,
    updateRecord: updateCompany,
    getDetailRoute: (companyId) => ({ name: 'Company', params: { companyId } }),
  });

  return (
    <RecordForm
      title={id ? t('companies.edit') : t('companies.new')}
      saving={saving}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saving.runAction)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('companies.name')}
        autoCapitalize="words"
        autoFocus={!id}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="domain"
        label={t('companies.domain')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField multiline control={control} name="notes" label={t('companies.notes')} />
    </RecordForm>
  );
}

export default function CompanyFormScreen({ route }) {
  const companyId = route.params?.companyId;
  const query = useLiveDocument('companies', companyId);
  return companyId && !query.document ? <RecordLoadScreen query={query} /> : <CompanyForm company={query.document} />;
}
