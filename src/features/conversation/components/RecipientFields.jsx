import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import ChoiceRow from '../../../components/ChoiceRow';
import ContactPickerSheet from '../../../components/ContactPickerSheet';
import IconTile from '../../../components/IconTile';
import NavigationRow from '../../../components/NavigationRow';
import PhoneField from '../../../components/PhoneField';
import SectionTitle from '../../../components/SectionTitle';
import { useContactSearch } from '../../../hooks/useContactSearch';
import { RADII, SPACING } from '../../../theme/metrics';

function RecipientPicker(sheetProps) {
  const [searchText, setSearchText] = useState('');
  return (
    <ContactPickerSheet search={useContactSearch(searchText)} onChangeSearchText={setSearchText} {...sheetProps} />
  );
}

/** `choice` is the result of useRecipientChoice. */
export default function RecipientFields({ choice, phoneErrorText }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { contact } = choice;

  return (
    <View>
      <SectionTitle title={t('startConversation.to')} />
      <NavigationRow
        title={contact ? contact.name || t('common.unnamedCustomer') : t('pickers.chooseContact')}
        leading={
          contact ? (
            <Avatar id={contact.id} name={contact.name} />
          ) : (
            <IconTile icon="people-outline" size={48} radius={RADII.pill} />
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {choice.storedPhones.map((phone) => (
        <ChoiceRow
          key={phone}
          icon="call-outline"
          title={formatPhoneNumber(phone)}
          isSelected={phone === choice.phone}
          onPress={() => choice.choosePhone(phone)}
        />
      ))}
      {choice.needsTypedPhone && (
        <View style={styles.phone}>
          <PhoneField
            label={contact ? t('startConversation.phone') : t('startConversation.orPhone')}
            value={choice.typedPhone}
            errorText={phoneErrorText}
            onChange={choice.setTypedPhone}
          />
        </View>
      )}
      <SectionTitle title={t('startConversation.from')} />
      {choice.channels.map(({ id, displayName }) => (
        <ChoiceRow
          key={id}
          icon="logo-whatsapp"
          title={displayName}
          isSelected={id === choice.channel.id}
          onPress={() => choice.chooseChannel(id)}
        />
      ))}
      {isPickerOpen && (
        <RecipientPicker
          canClear={Boolean(contact)}
          onSelect={choice.chooseContact}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
