import { useTranslation } from 'react-i18next';

import LoadState from '../../../components/LoadState';
import NavigationRow from '../../../components/NavigationRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionTitle from '../../../components/SectionTitle';
import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';
import PbxEventSettings from '../components/PbxEventSettings';
import SipAccountList from '../components/SipAccountList';
import { usePhoneSystem } from '../hooks/usePhoneSystem';

export default function PhoneSystemScreen({ navigation }) {
  const { t } = useTranslation();
  const request = usePhoneSystem();
  const { result: settings, retryLoad: reloadSettings } = request;
  const openConnection = () => navigation.navigate('PbxConnection');
  useRefreshOnReturn(reloadSettings);

  const emptyState = {
    icon: 'server-outline',
    title: t('phoneSystem.emptyTitle'),
    message: t('phoneSystem.emptyMessage'),
    action: { label: t('phoneSystem.connect'), onPress: openConnection },
  };
  return (
    <Screen>
      <ScreenHeader title={t('phoneSystem.title')} onBack={navigation.goBack} />
      {settings?.domain ? (
        <SipAccountList userIdsWithPassword={settings.userIdsWithPassword} onChange={reloadSettings}>
          <SectionTitle title={t('phoneSystem.connection')} />
          <NavigationRow
            icon="server-outline"
            title={settings.domain}
            subtitle={settings.webSocketUrl}
            onPress={openConnection}
          />
          <SectionTitle title={t('phoneSystem.events')} />
          <PbxEventSettings settings={settings} onChange={reloadSettings} />
          <SectionTitle title={t('phoneSystem.extensions')} />
        </SipAccountList>
      ) : (
        <LoadState query={request} emptyState={emptyState} />
      )}
    </Screen>
  );
}
