import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import BubbleCard from '../../../components/thread/BubbleCard';
import BubbleLabel from '../../../components/thread/BubbleLabel';
import { describeMessageType } from '../../../components/thread/messageLabels';
import { useFormatters } from '../../../i18n/useFormatters';

const LABEL_ONLY_TYPES = ['buttonReply', 'reaction', 'deleted'];
const PRICE_FORMAT = { minimumFractionDigits: 2, maximumFractionDigits: 3 };

function createMapUrl({ latitude, longitude }) {
  const coordinates = `${latitude},${longitude}`;
  return Platform.OS === 'ios' ? `maps:?q=${coordinates}` : `geo:${coordinates}?q=${coordinates}`;
}

/** Shows what is particular to a message's type. The bubble adds its text. */
export default function MessageContent({ message, palette, onOpenUrl }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { type, details, attachments } = message;
  if (type === 'text') {
    return null;
  }
  const { icon, label } = describeMessageType(t, type);
  if (LABEL_ONLY_TYPES.includes(type)) {
    return <BubbleLabel icon={icon} text={label} color={palette.meta} />;
  }

  function describeOrderItem({ quantity, productId, unitPrice, currency }) {
    return t('thread.orderItem', {
      quantity,
      productId,
      price: formatNumber(quantity * unitPrice, PRICE_FORMAT),
      currency,
    });
  }

  const cardProps = { palette, icon, title: label };
  switch (type) {
    case 'location':
      return (
        <BubbleCard
          {...cardProps}
          title={details.name ?? label}
          lines={[details.address ?? `${details.latitude}, ${details.longitude}`]}
          onPress={() => onOpenUrl(createMapUrl(details))}
        />
      );
    case 'contactCards':
      return details.cards.map((card, index) => (
        <BubbleCard key={index} {...cardProps} title={card.name ?? label} lines={[...card.phones, ...card.emails]} />
      ));
    case 'order':
      return <BubbleCard {...cardProps} lines={details.items.map(describeOrderItem)} />;
    case 'formReply':
      return (
        <BubbleCard
          {...cardProps}
          lines={details.answers.map(({ name, value }) =>
            t('common.labelledValue', { label: name.replaceAll('_', ' '), value }),
          )}
        />
      );
    case 'unsupported':
      return <BubbleCard {...cardProps} lines={[t('thread.unsupportedHint')]} />;
    default:
      return <BubbleCard {...cardProps} lines={attachments.map(({ name }) => name)} />;
  }
}
