import {
  countCharacters,
  getChannelPolicy,
  getReplyWindowRemainingMs,
  isWithinStandardWindow,
} from '@dostika/domain/channelPolicies';
import { getTextLimit } from '@dostika/domain/messageLimits';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';

const COUNTER_THRESHOLD = 200;

/** Shows a counter near the channel's text limit, and otherwise the time left in Meta's window for human replies. */
export default function ReplyLimitNotice({ conversation, text }) {
  const { t } = useTranslation();
  const { formatShortDuration } = useFormatters();
  const now = useNow();
  const length = countCharacters(text);
  const limit = getTextLimit(getChannelPolicy(conversation.channelType), text);
  const remainingMs = getReplyWindowRemainingMs(conversation, now);

  if (length <= limit && limit - length <= COUNTER_THRESHOLD) {
    return <Banner tone="warning" icon="text-outline" message={t('channelMessages.textLength', { length, limit })} />;
  }
  if (remainingMs === Infinity || isWithinStandardWindow(conversation.lastInboundAt, now)) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="time-outline"
      message={t('channelMessages.humanWindow', { duration: formatShortDuration(remainingMs) })}
    />
  );
}
