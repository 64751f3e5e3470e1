import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { hasMatch } from '@dostika/domain/searchHighlights';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from './Avatar';
import RecordRow from './RecordRow';

// After a right-to-left company name, the mark keeps the groups of a phone number in order.
const SEPARATOR = ' · \u200E';

/** Shows the company, and the phone, email or tag that matches `terms`, or else the first address. */
function ContactRow({ contact, terms = [], trailing, onPress }) {
  const { t } = useTranslation();
  const { id, name, companyName, phones, emails, tags } = contact;
  const addresses = [...phones.map(formatPhoneNumber), ...emails];
  const detail = [...addresses, ...tags].find((text) => hasMatch(text, terms)) ?? addresses[0];

  return (
    <RecordRow
      leading={<Avatar id={id} name={name} size={44} />}
      title={name || t('common.unnamedCustomer')}
      subtitle={[companyName, detail].filter(Boolean).join(SEPARATOR)}
      terms={terms}
      trailing={trailing}
      onPress={() => onPress(contact)}
    />
  );
}

export default memo(ContactRow);
