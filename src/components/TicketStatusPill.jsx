import { useTranslation } from 'react-i18next';

import StatusPill from './StatusPill';

const TONES_BY_STATUS = { open: 'info', pending: 'warning', resolved: 'accent', closed: 'neutral' };

export default function TicketStatusPill({ status }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`tickets.statuses.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
