import { useTranslation } from 'react-i18next';

import ContactRow from './ContactRow';
import ListRow from './ListRow';
import PickerStatus from './PickerStatus';
import SearchSheet from './SearchSheet';

/**
 * Chooses a contact and closes. `search` is the result of `useContactSearch(searchText)`; keep that text in a component
 * that is mounted with the sheet. With `canClear`, a first row calls `onSelect(null)`.
 */
export default function ContactPickerSheet({ search, canClear = false, onChangeSearchText, onSelect, onClose }) {
  const { t } = useTranslation();

  function selectContact(contact) {
    onClose();
    onSelect(contact);
  }

  return (
    <SearchSheet
      title={t('pickers.chooseContact')}
      searchLabel={t('pickers.searchContacts')}
      onChangeSearchText={onChangeSearchText}
      onClose={onClose}
    >
      {canClear && (
        <ListRow icon="close-circle-outline" title={t('pickers.removeContact')} onPress={() => selectContact(null)} />
      )}
      {search.documents.map((contact) => (
        <ContactRow key={contact.id} contact={contact} terms={search.terms} onPress={selectContact} />
      ))}
      <PickerStatus search={search} />
    </SearchSheet>
  );
}
