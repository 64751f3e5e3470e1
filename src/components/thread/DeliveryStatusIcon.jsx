import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../Icon';

const ICONS_BY_STATUS = {
  pending: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

export default function DeliveryStatusIcon({ deliveryStatus, color, readColor }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t(`deliveryStatus.${deliveryStatus}`)}>
      <Icon name={ICONS_BY_STATUS[deliveryStatus]} size={15} color={deliveryStatus === 'read' ? readColor : color} />
    </View>
  );
}
