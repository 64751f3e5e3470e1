import { formatPhoneNumber, listPhoneSearchForms } from '@dostika/domain/phoneNumbers';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../components/Icon';
import RecordRow from '../../../components/RecordRow';
import { useContactSearch } from '../../../hooks/useContactSearch';
import { selectUserId } from '../../../store/session/sessionSlice';
import { selectActiveUsers } from '../../../store/workspace/workspaceSelectors';
import CallerAvatar from './CallerAvatar';

const MAX_SUGGESTIONS = 10;

/** Teammates and contacts whose number starts with the typed digits. `onSelect` gets the recipient of a call. */
export default function DialSuggestions({ dialString, onSelect }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const users = useSelector(selectActiveUsers);
  const { documents: contacts, terms } = useContactSearch(dialString);
  const digits = dialString.replace('+', '');

  const teammateSuggestions = users
    .filter(({ id, extension }) => id !== userId && extension?.startsWith(dialString))
    .map(({ name, extension }) => ({
      recipient: { number: extension, contactId: null, contactName: name },
      subtitle: t('calls.extension', { extension }),
    }));
  const contactSuggestions = contacts.flatMap(({ id, name, phones }) =>
    phones
      .filter((phone) => listPhoneSearchForms(phone).some((form) => form.startsWith(digits)))
      .map((number) => ({
        recipient: { number, contactId: id, contactName: name },
        subtitle: formatPhoneNumber(number),
      })),
  );

  return (
    <ScrollView>
      {[...teammateSuggestions, ...contactSuggestions].slice(0, MAX_SUGGESTIONS).map(({ recipient, subtitle }) => (
        <RecordRow
          key={`${recipient.contactId}/${recipient.number}`}
          leading={<CallerAvatar call={recipient} size={44} />}
          title={recipient.contactName || t('common.unnamedCustomer')}
          subtitle={subtitle}
          terms={terms}
          trailing={<Icon name="call-outline" size={22} color="accentText" />}
          onPress={() => onSelect(recipient)}
        />
      ))}
    </ScrollView>
  );
}
