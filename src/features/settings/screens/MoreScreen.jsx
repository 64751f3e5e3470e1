import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';

import CountBadge from '../../../components/CountBadge';
import NavigationRow from '../../../components/NavigationRow';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionTitle from '../../../components/SectionTitle';
import { selectOutboxEntries } from '../../../store/outbox/outboxSlice';
import AvailabilityControl from '../components/AvailabilityControl';
import ProfileSummary from '../components/ProfileSummary';
import SignOutRow from '../components/SignOutRow';
import WorkMenu from '../components/WorkMenu';
import WorkspaceMenu from '../components/WorkspaceMenu';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const unsentCount = useSelector((state) => selectOutboxEntries(state).length);

  return (
    <Screen>
      <ScreenHeader title={t('more.title')} />
      <ScrollView>
        <ProfileSummary />
        <AvailabilityControl />
        <WorkMenu />
        <WorkspaceMenu />
        <SectionTitle title={t('more.account')} />
        {unsentCount > 0 && (
          <NavigationRow
            icon="cloud-upload-outline"
            title={t('unsent.title')}
            trailing={<CountBadge count={unsentCount} />}
            onPress={() => navigation.navigate('UnsentItems')}
          />
        )}
        <NavigationRow
          icon="settings-outline"
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <SignOutRow />
      </ScrollView>
    </Screen>
  );
}
