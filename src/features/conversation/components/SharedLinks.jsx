import { useTranslation } from 'react-i18next';

import BubbleCard from '../../../components/thread/BubbleCard';
import { describeMessageType } from '../../../components/thread/messageLabels';

/** The stories, posts and links of a Messenger or Instagram message. */
export default function SharedLinks({ message: { type, details }, palette, onOpenUrl }) {
  const { t } = useTranslation();
  const { icon, label } = describeMessageType(t, type);

  return details.links.map(({ title, url }, index) => (
    <BubbleCard
      key={index}
      palette={palette}
      icon={icon}
      title={label}
      lines={[title]}
      onPress={/^https?:\/\//.test(url) ? () => onOpenUrl(url) : undefined}
    />
  ));
}
