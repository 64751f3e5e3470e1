import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../../components/IconTile';
import NavigationRow from '../../../../components/NavigationRow';
import { useEmailChannels } from '../../../../hooks/useEmailChannels';
import { RADII } from '../../../../theme/metrics';

/** Offers email instead of WhatsApp for a new conversation. Renders nothing without a mailbox. */
export default function NewEmailRow({ contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    useEmailChannels().length > 0 && (
      <NavigationRow
        title={t('email.writeInstead')}
        leading={<IconTile icon="mail-outline" size={48} radius={RADII.pill} />}
        onPress={() => navigation.replace('NewEmail', { contactId: contact?.id, address: contact?.emails[0] })}
      />
    )
  );
}
