import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ProfileSummary from '../components/ProfileSummary';
import SignOutRow from '../components/SignOutRow';

export default function MoreScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('more.title')} />
      <ScrollView>
        <ProfileSummary />
        <SignOutRow />
      </ScrollView>
    </Screen>
  );
}
