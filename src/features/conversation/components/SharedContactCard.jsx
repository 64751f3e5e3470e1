import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BubbleCard from '../../../components/thread/BubbleCard';
import { useCallContact } from '../../../hooks/useCallContact';

/** A contact card from a message, which the user can save or call. */
export default function SharedContactCard({ card, palette, icon, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callContact = useCallContact();
  const { name, phones, emails } = card;

  return (
    <>
      <BubbleCard
        palette={palette}
        icon={icon}
        title={name ?? title}
        lines={[...phones, ...emails]}
        onPress={() => navigation.navigate('ContactForm', { name: name ?? undefined, phone: phones[0] })}
      />
      {phones.length > 0 && (
        <BubbleCard
          palette={palette}
          icon="call-outline"
          title={t('calls.call')}
          onPress={() => callContact({ name, phones })}
        />
      )}
    </>
  );
}
