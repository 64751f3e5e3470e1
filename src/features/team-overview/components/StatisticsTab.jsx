import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import LoadState from '../../../components/LoadState';
import { fetchTeamStatistics } from '../../../store/teamOverview/teamOverviewThunks';
import { usePolledRequest } from '../hooks/usePolledRequest';
import StatisticsReport from './StatisticsReport';

const DAY_COUNTS_BY_PERIOD = { today: 1, week: 7, month: 30 };
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

export default function StatisticsTab() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('week');
  const request = usePolledRequest(fetchTeamStatistics, DAY_COUNTS_BY_PERIOD[period], REFRESH_INTERVAL_MS);

  return (
    <>
      <ChipRow>
        {Object.keys(DAY_COUNTS_BY_PERIOD).map((name) => (
          <Chip
            key={name}
            label={t(`teamOverview.periods.${name}`)}
            isActive={name === period}
            onPress={() => setPeriod(name)}
          />
        ))}
      </ChipRow>
      {request.result ? (
        <StatisticsReport statistics={request.result} isHourly={period === 'today'} />
      ) : (
        <LoadState query={request} />
      )}
    </>
  );
}
