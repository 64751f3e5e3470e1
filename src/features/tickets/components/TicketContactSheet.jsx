import { useState } from 'react';

import ContactPickerSheet from '../../../components/ContactPickerSheet';
import { useContactSearch } from '../../../hooks/useContactSearch';

export default function TicketContactSheet(props) {
  const [searchText, setSearchText] = useState('');
  return <ContactPickerSheet search={useContactSearch(searchText)} onChangeSearchText={setSearchText} {...props} />;
}
