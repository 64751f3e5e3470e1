import { getCallingCode, PHONE_COUNTRIES } from '@dostika/domain/phoneNumbers';
import { normalizeSearchText } from '@dostika/domain/searchText';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountryFlag, getCountryName } from '../i18n/countries';
import AppText from './AppText';
import ChoiceRow from './ChoiceRow';
import ListHint from './ListHint';
import SearchSheet from './SearchSheet';

// A sheet does not virtualize its rows.
const MAX_VISIBLE_COUNT = 30;

function listOptions(language, selectedCountry) {
  // A number of a territory without a name can still be typed with its calling code.
  const namedCountries = PHONE_COUNTRIES.filter((country) => getCountryName(country, language) !== country);
  const options = namedCountries
    .map((country) => {
      const name = getCountryName(country, language);
      const callingCode = getCallingCode(country);
      return { country, name, callingCode, searchText: normalizeSearchText(`${name} ${callingCode} ${country}`) };
    })
    .sort((first, second) => (first.searchText > second.searchText ? 1 : -1));
  const isSelected = ({ country }) => country === selectedCountry;
  return [...options.filter(isSelected), ...options.filter((option) => !isSelected(option))];
}

/** Chooses an ISO 3166 country code by name or calling code, and closes. */
export default function CountrySheet({ value, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const options = useMemo(() => listOptions(i18n.language, value), [i18n.language, value]);
  const query = normalizeSearchText(searchText);
  const matches = options.filter((option) => option.searchText.includes(query));

  function selectCountry(country) {
    onClose();
    onChange(country);
  }

  return (
    <SearchSheet
      title={t('pickers.country')}
      searchLabel={t('pickers.searchCountries')}
      onChangeSearchText={setSearchText}
      onClose={onClose}
    >
      {matches.slice(0, MAX_VISIBLE_COUNT).map(({ country, name, callingCode }) => (
        <ChoiceRow
          key={country}
          title={name}
          leading={
            <AppText aria-hidden size="display">
              {getCountryFlag(country)}
            </AppText>
          }
          trailing={
            <AppText color="textSecondary" textDirection="ltr">
              {callingCode}
            </AppText>
          }
          isSelected={country === value}
          onPress={() => selectCountry(country)}
        />
      ))}
      {matches.length === 0 && <ListHint text={t('pickers.noMatches')} />}
      {matches.length > MAX_VISIBLE_COUNT && <ListHint text={t('pickers.searchForMore')} />}
    </SearchSheet>
  );
}
