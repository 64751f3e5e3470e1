import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ContactPickerSheet from '../../../components/ContactPickerSheet';
import SelectField from '../../../components/SelectField';
import { useContactSearch } from '../../../hooks/useContactSearch';

function ContactSheet(props) {
  const [searchText, setSearchText] = useState('');
  return <ContactPickerSheet search={useContactSearch(searchText)} onChangeSearchText={setSearchText} {...props} />;
}

export default function ItemContactField({ control }) {
  const { t } = useTranslation();
  const { value: contactId, onChange: setContactId } = useController({ control, name: 'contactId' }).field;
  const { value: contactName, onChange: setContactName } = useController({ control, name: 'contactName' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectContact({ id, name }) {
    setContactId(id);
    setContactName(name);
  }

  return (
    <>
      <SelectField
        label={t('tickets.contact')}
        icon="person-outline"
        valueText={contactName || (contactId && t('common.unnamedCustomer'))}
        placeholder={t('tickets.none')}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => selectContact({ id: null, name: '' })}
      />
      {isSheetOpen && <ContactSheet onSelect={selectContact} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
