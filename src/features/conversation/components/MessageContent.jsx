import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import MessageAttachments from '../../../components/attachments/MessageAttachments';
import TemplateContent from '../../../components/templates/TemplateContent';
import BubbleCard from '../../../components/thread/BubbleCard';
import BubbleLabel from '../../../components/thread/BubbleLabel';
import { describeMessageType } from '../../../components/thread/messageLabels';
import { useFormatters } from '../../../i18n/useFormatters';
import SharedContactCard from './SharedContactCard';

const LABEL_ONLY_TYPES = ['buttonReply', 'reaction', 'deleted'];
const PRICE_FORMAT = { minimumFractionDigits: 2, maximumFractionDigits: 3 };

// Smaller inline images are logos and icons, which only the full email shows.
const MIN_INLINE_IMAGE_BYTES = 10000;

function isDecoration({ contentId, size }) {
  return Boolean(contentId) && size < MIN_INLINE_IMAGE_BYTES;
}

function createMapUrl({ latitude, longitude }) {
  const coordinates = `${latitude},${longitude}`;
  return Platform.OS === 'ios' ? `maps:?q=${coordinates}` : `geo:${coordinates}?q=${coordinates}`;
}

/** Shows what is particular to a message's type. The bubble adds its text. */
export default function MessageContent({ message, palette, actions }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { type, details } = message;
  const attachments = message.attachments.filter((attachment) => !isDecoration(attachment));
  if (type !== 'template' && attachments.length > 0) {
    return (
      <MessageAttachments
        message={{ ...message, attachments }}
        palette={palette}
        onRetryDownload={actions.retryDownload}
      />
    );
  }
  if (type === 'text' || details?.links) {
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

  function describeOrderTotal(items) {
    const total = items.reduce((sum, { quantity, unitPrice }) => sum + quantity * unitPrice, 0);
    const currencies = [...new Set(items.map(({ currency }) => currency))];
    return (
      items.length > 1 &&
      currencies.length === 1 &&
      t('thread.orderTotal', { price: formatNumber(total, PRICE_FORMAT), currency: currencies[0] })
    );
  }

  const cardProps = { palette, icon, title: label };
  switch (type) {
    case 'template':
      return (
        <>
          <BubbleLabel icon={icon} text={label} color={palette.meta} />
          <TemplateContent
            content={details.content}
            attachments={attachments}
            palette={palette}
            onOpenUrl={actions.openUrl}
          />
        </>
      );
    case 'location':
      return (
        <BubbleCard
          {...cardProps}
          title={details.name ?? label}
          lines={[details.address ?? `${details.latitude}, ${details.longitude}`]}
          onPress={() => actions.openUrl(createMapUrl(details))}
        />
      );
    case 'contactCards':
      return details.cards.map((card, index) => <SharedContactCard key={index} {...cardProps} card={card} />);
    case 'order':
      return (
        <BubbleCard
          {...cardProps}
          lines={[...details.items.map(describeOrderItem), describeOrderTotal(details.items)]}
        />
      );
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
      return <BubbleCard {...cardProps} />;
  }
}
