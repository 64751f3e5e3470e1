import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createAddressHoldersQuery } from '../../../store/contacts/contactQueries';

function HolderBanner({ field, address, contactId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const holder = useLiveQuery(createAddressHoldersQuery(field, address)).documents.find(({ id }) => id !== contactId);

  return (
    holder && (
      <Banner
        tone="warning"
        icon="people-outline"
        message={t(`contacts.duplicates.${field}`, { name: holder.name || t('common.unnamedCustomer') })}
        action={{ label: t('contacts.view'), onPress: () => navigation.navigate('Contact', { contactId: holder.id }) }}
      />
    )
  );
}

/** Warns when a contact other than `contactId` has `address`. It does not block saving: people share numbers. */
export default function DuplicateWarning({ address, ...props }) {
  const settledAddress = useDebouncedValue(address);
  return settledAddress ? <HolderBanner address={settledAddress} {...props} /> : null;
}
