import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import CompanyRow from '../../../components/CompanyRow';
import PickerStatus from '../../../components/PickerStatus';
import SearchSheet from '../../../components/SearchSheet';
import SelectField from '../../../components/SelectField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { useRecordSearch } from '../../../hooks/useRecordSearch';
import { createCompany } from '../../../store/contacts/contactThunks';

function CompanySheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { generateId } = usePlatformAdapters();
  const [newCompanyId] = useState(() => generateId());
  const [searchText, setSearchText] = useState('');
  const search = useRecordSearch('companies', searchText);
  const typedName = searchText.trim();
  const isListed = search.documents.some(({ name }) => normalizeSearchText(name) === normalizeSearchText(typedName));

  function selectCompany({ id, name }) {
    onClose();
    onSelect({ id, name });
  }

  const creation = useAsyncAction(async () => {
    await dispatch(createCompany(newCompanyId, { name: typedName }));
    selectCompany({ id: newCompanyId, name: typedName });
  });

  return (
    <SearchSheet
      title={t('contacts.company')}
      searchLabel={t('companies.searchOrCreate')}
      onChangeSearchText={setSearchText}
      onClose={onClose}
    >
      {search.documents.map((company) => (
        <CompanyRow key={company.id} company={company} terms={search.terms} onPress={selectCompany} />
      ))}
      <PickerStatus search={search} />
      {typedName !== '' && search.status === 'ready' && !isListed && (
        <Button
          variant="text"
          icon="add"
          label={t('companies.createNamed', { name: typedName })}
          isPending={creation.isPending}
          onPress={creation.runAction}
        />
      )}
    </SearchSheet>
  );
}

/** The form's `company`: `{ id, name }` or null. */
export default function CompanyField({ control }) {
  const { t } = useTranslation();
  const { value: company, onChange } = useController({ control, name: 'company' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('contacts.company')}
        icon="business-outline"
        valueText={company?.name}
        placeholder={t('contacts.noCompany')}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && <CompanySheet onSelect={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
