import { getCallingCode, getPhoneCountry } from '@dostika/domain/phoneNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCountryFlag, getCountryName } from '../i18n/countries';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import AppText from './AppText';
import CountrySheet from './CountrySheet';
import Icon from './Icon';
import TextField from './TextField';
import Touchable from './Touchable';

/**
 * A TextField for a phone number, with a country picker. `value` is `{ number, country }`: the text as typed, and
 * the country in which a national number is read. Pass both to `normalizePhoneNumber`.
 */
export default function PhoneField({ value, onChange, ...fieldProps }) {
  const { t, i18n } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isInternational = value.number.trimStart().startsWith('+');
  const country = getPhoneCountry(value.number) ?? value.country;

  // A calling code left in the text would override the chosen country.
  function changeCountry(nextCountry) {
    onChange({ number: value.number.replace(getCallingCode(country), '').trim(), country: nextCountry });
  }

  const countryButton = (
    <Touchable
      aria-label={t('common.labelledValue', {
        label: t('pickers.country'),
        value: getCountryName(country, i18n.language),
      })}
      style={styles.country}
      onPress={() => setIsPickerOpen(true)}
    >
      <AppText size="heading">{getCountryFlag(country)}</AppText>
      {!isInternational && (
        <AppText size="title" textDirection="ltr">
          {getCallingCode(country)}
        </AppText>
      )}
      <Icon name="chevron-down" size={14} color="textSecondary" />
    </Touchable>
  );
  return (
    <>
      <TextField
        value={value.number}
        leading={countryButton}
        inputMode="tel"
        autoComplete="off"
        maxLength={32}
        onChangeText={(number) => onChange({ number, country: value.country })}
        {...fieldProps}
      />
      {isPickerOpen && <CountrySheet value={country} onChange={changeCountry} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
