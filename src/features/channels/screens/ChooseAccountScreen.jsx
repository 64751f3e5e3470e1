import { useTranslation } from 'react-i18next';

import LoadState from '../../../components/LoadState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useRequest } from '../../../hooks/useRequest';
import { runOperation } from '../../../store/operations/runOperation';
import AccountForm from '../components/AccountForm';

function fetchAccounts(grantId) {
  return runOperation('listGrantedAccounts', { grantId });
}

/** A reconnection names its `externalAccountId`, and is offered only that account. */
export default function ChooseAccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { type, grantId, externalAccountId } = route.params;
  const request = useRequest(fetchAccounts, grantId);
  const accounts = (request.result?.accounts ?? []).filter(
    (account) => !externalAccountId || account.externalAccountId === externalAccountId,
  );

  const emptyState = {
    icon: 'person-circle-outline',
    title: t('channelSetup.otherAccountTitle'),
    message: t('channelSetup.otherAccountMessage'),
  };
  return (
    <Screen>
      <ScreenHeader title={t('channelSetup.chooseAccount')} onBack={navigation.goBack} />
      {accounts.length > 0 ? (
        <AccountForm type={type} grantId={grantId} accounts={accounts} />
      ) : (
        <LoadState query={request} emptyState={emptyState} />
      )}
    </Screen>
  );
}
