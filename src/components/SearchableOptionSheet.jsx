import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChoiceRow from './ChoiceRow';
import PickerStatus from './PickerStatus';
import SearchSheet from './SearchSheet';

// A sheet does not virtualize its rows.
const MAX_VISIBLE_COUNT = 30;
const LOADED_REQUEST = { status: 'ready' };

/** An OptionSheet for a long list. `request` is the useRequest result that supplies `options`, when there is one. */
export default function SearchableOptionSheet({ title, options, request = LOADED_REQUEST, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matches = options
    .filter(({ label, subtitle = '' }) => normalizeSearchText(`${label} ${subtitle}`).includes(query))
    .sort((first, second) => Number(second.value === value) - Number(first.value === value));

  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <SearchSheet
      title={title}
      searchLabel={t('people.searchByName')}
      onChangeSearchText={setSearchText}
      onClose={onClose}
    >
      {matches.slice(0, MAX_VISIBLE_COUNT).map((option) => (
        <ChoiceRow
          key={option.value}
          title={option.label}
          subtitle={option.subtitle}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
      <PickerStatus search={{ ...request, documents: matches, hasMore: matches.length > MAX_VISIBLE_COUNT }} />
    </SearchSheet>
  );
}
