import { useTranslation } from 'react-i18next';

import StatusPill from './StatusPill';

const TONES_BY_AVAILABILITY = { available: 'accent', busy: 'warning', offline: 'neutral' };

export default function AvailabilityPill({ availability }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`availability.${availability}`)} tone={TONES_BY_AVAILABILITY[availability]} />;
}
