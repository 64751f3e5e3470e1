import { useTranslation } from 'react-i18next';

import AvailabilityPill from '../../../components/AvailabilityPill';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';

export default function TeammateRow({ teammate, subtitle, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar id={teammate.id} name={teammate.name} size={44} />}
      title={teammate.name}
      subtitle={subtitle || t(`roles.${teammate.role}`)}
      trailing={<AvailabilityPill availability={teammate.availability} />}
      onPress={onPress}
    />
  );
}
