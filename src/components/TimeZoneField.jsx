import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { capitalizeText } from '../i18n/capitalizeText';
import { joinLabels } from './joinLabels';
import SearchableOptionSheet from './SearchableOptionSheet';
import SelectField from './SelectField';

function getCityName(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** Chooses an IANA time zone. `timeZones` is the result of useTimeZones. */
export default function TimeZoneField({ timeZones, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = (timeZones.result?.timeZones ?? []).map(({ id, name, offsetText }) => ({
    value: id,
    label: capitalizeText(name),
    subtitle: joinLabels([getCityName(id), offsetText]),
  }));
  const valueText = options.find((option) => option.value === value)?.label ?? getCityName(value);

  return (
    <>
      <SelectField label={t('timeZone.label')} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SearchableOptionSheet
          title={t('timeZone.label')}
          options={options}
          request={timeZones}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
