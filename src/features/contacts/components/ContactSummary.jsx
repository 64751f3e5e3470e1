import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import RecordProfile from '../../../components/RecordProfile';
import StatusPill from '../../../components/StatusPill';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useCallContact } from '../../../hooks/useCallContact';
import { SPACING } from '../../../theme/metrics';
import { useOpenConversationId } from '../hooks/useOpenConversationId';
import ContactAddresses from './ContactAddresses';

export default function ContactSummary({ contact }) {
  const { t } = useTranslation();
  const callContact = useCallContact();
  const navigation = useNavigation();
  const { id: contactId, name, companyId, companyName, tags } = contact;
  const conversationId = useOpenConversationId(contactId);

  const quickActions = [
    contact.phones.length > 0 && { label: t('calls.call'), icon: 'call-outline', onPress: () => callContact(contact) },
    {
      label: t('contacts.message'),
      icon: 'chatbubble-outline',
      onPress: () =>
        conversationId
          ? navigation.navigate('Conversation', { conversationId })
          : navigation.navigate('StartConversation', { contactId }),
    },
    {
      label: t('contacts.ticket'),
      icon: 'ticket-outline',
      onPress: () => navigation.navigate('TicketForm', { contactId }),
    },
    {
      label: t('contacts.note'),
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('ContactNote', { contactId }),
    },
    {
      label: t('calendar.plan'),
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('CalendarItemForm', { contactId, contactName: name }),
    },
  ];
  return (
    <>
      <RecordProfile id={contactId} name={name || t('common.unnamedCustomer')} quickActions={quickActions}>
        {companyId && (
          <Touchable hitSlop={SPACING.md} onPress={() => navigation.navigate('Company', { companyId })}>
            <UserText size="message" weight="medium" color="accentText">
              {companyName}
            </UserText>
          </Touchable>
        )}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag) => (
              <StatusPill key={tag} label={tag} />
            ))}
          </View>
        )}
      </RecordProfile>
      <ContactAddresses contact={contact} />
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6, marginTop: SPACING.sm },
});
