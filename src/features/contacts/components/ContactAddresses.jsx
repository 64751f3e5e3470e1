import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CallButton from '../../../components/CallButton';
import FieldCard from '../../../components/FieldCard';
import IconButton from '../../../components/IconButton';
import { joinLabels } from '../../../components/joinLabels';
import ListRow from '../../../components/ListRow';
import { useCallContact } from '../../../hooks/useCallContact';
import { useCopyText } from '../../../hooks/useCopyText';
import { useEmailChannels } from '../../../hooks/useEmailChannels';
import { CHANNEL_APPEARANCES } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';

function AddressRow({ icon, ...rowProps }) {
  const { isNarrow } = useScreenSize();
  return <ListRow icon={isNarrow ? undefined : icon} {...rowProps} />;
}

/** A contact's phones and emails, and the channels on which they have written. */
export default function ContactAddresses({ contact: { id, name, phones, emails, handles } }) {
  const { t } = useTranslation();
  const callContact = useCallContact();
  const copyText = useCopyText();
  const navigation = useNavigation();
  const canSendEmail = useEmailChannels().length > 0;
  const channelTypes = [...new Set(handles.map(({ channel }) => channel))];

  function renderCopyButton(address) {
    return (
      <IconButton
        icon="copy-outline"
        size={18}
        color="textSecondary"
        label={t('contacts.copy', { address })}
        onPress={() => copyText(address)}
      />
    );
  }

  if (phones.length + emails.length + channelTypes.length === 0) {
    return null;
  }
  return (
    <FieldCard>
      {phones.map((phone) => (
        <AddressRow
          key={phone}
          icon="call-outline"
          title={formatPhoneNumber(phone)}
          subtitle={t('contacts.phone')}
          trailing={
            <View style={styles.actions}>
              <CallButton name={formatPhoneNumber(phone)} onPress={() => callContact({ id, name, phones: [phone] })} />
              {renderCopyButton(phone)}
            </View>
          }
        />
      ))}
      {emails.map((email) => (
        <AddressRow
          key={email}
          icon="mail-outline"
          title={email}
          subtitle={t('contacts.email')}
          trailing={
            <View style={styles.actions}>
              {canSendEmail && (
                <IconButton
                  icon="create-outline"
                  size={22}
                  color="accentText"
                  label={t('email.writeTo', { address: email })}
                  onPress={() => navigation.navigate('NewEmail', { contactId: id, address: email })}
                />
              )}
              {renderCopyButton(email)}
            </View>
          }
        />
      ))}
      {channelTypes.length > 0 && (
        <AddressRow
          icon={channelTypes.length === 1 ? CHANNEL_APPEARANCES[channelTypes[0]].icon : 'chatbubbles-outline'}
          title={joinLabels(channelTypes.map((channelType) => t(`channelTypes.${channelType}`)))}
          subtitle={t('contacts.channels')}
        />
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -SPACING.md },
});
