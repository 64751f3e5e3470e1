import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchableOptionSheet from './SearchableOptionSheet';
import SelectField from './SelectField';

function formatTimeZone(timeZone) {
  return timeZone.split('/').reverse().join(', ').replaceAll('_', ' ');
}

/** Chooses an IANA time zone. `timeZones` is the result of useTimeZones. */
export default function TimeZoneField({ timeZones, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField label={t('timeZone.label')} valueText={formatTimeZone(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SearchableOptionSheet
          title={t('timeZone.label')}
          options={(timeZones.result?.timeZones ?? []).map((timeZone) => ({
            value: timeZone,
            label: formatTimeZone(timeZone),
          }))}
          request={timeZones}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
