import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LoadState from '../../../components/LoadState';
import QueryList from '../../../components/QueryList';
import SectionTitle from '../../../components/SectionTitle';
import { fetchTeamWorkload } from '../../../store/teamOverview/teamOverviewThunks';
import { selectUsersByAvailability } from '../../../store/workspace/workspaceSelectors';
import { usePolledRequest } from '../hooks/usePolledRequest';
import MemberRow from './MemberRow';
import TransferAllSheet from './TransferAllSheet';
import WorkloadMetrics from './WorkloadMetrics';

const REFRESH_INTERVAL_MS = 30000;

export default function WorkloadTab() {
  const { t } = useTranslation();
  const request = usePolledRequest(fetchTeamWorkload, null, REFRESH_INTERVAL_MS);
  const users = useSelector(selectUsersByAvailability);
  const [sourceUser, setSourceUser] = useState(null);
  const workload = request.result;

  function renderRow({ item }) {
    return (
      <MemberRow user={item} openCount={workload.openCountsByUserId[item.id] ?? 0} onTransferAll={setSourceUser} />
    );
  }

  return (
    <>
      {workload ? (
        <QueryList
          query={{ status: 'loading', documents: users }}
          ListHeaderComponent={
            <>
              <WorkloadMetrics workload={workload} users={users} />
              <SectionTitle title={t('transfer.teammates')} />
            </>
          }
          renderItem={renderRow}
        />
      ) : (
        <LoadState query={request} />
      )}
      {sourceUser && (
        <TransferAllSheet user={sourceUser} onChanged={request.retryLoad} onClose={() => setSourceUser(null)} />
      )}
    </>
  );
}
