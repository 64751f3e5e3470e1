import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryList from '../../../components/QueryList';
import SectionTitle from '../../../components/SectionTitle';
import { useTeamWorkload } from '../hooks/useTeamWorkload';
import MemberRow from './MemberRow';
import TransferAllSheet from './TransferAllSheet';
import WorkloadMetrics from './WorkloadMetrics';

export default function WorkloadTab() {
  const { t } = useTranslation();
  const { workload, query } = useTeamWorkload();
  const [sourceUser, setSourceUser] = useState(null);

  function renderRow({ item }) {
    return <MemberRow user={item} openCount={workload.openCountsByUserId[item.id]} onTransferAll={setSourceUser} />;
  }

  return (
    <>
      <QueryList
        aria-label={t('transfer.teammates')}
        query={query}
        ListHeaderComponent={
          <>
            <WorkloadMetrics workload={workload} />
            <SectionTitle title={t('transfer.teammates')} />
          </>
        }
        renderItem={renderRow}
      />
      {sourceUser && (
        <TransferAllSheet user={sourceUser} onChanged={query.retryLoad} onClose={() => setSourceUser(null)} />
      )}
    </>
  );
}
