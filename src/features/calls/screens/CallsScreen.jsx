import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import FloatingButton from '../../../components/FloatingButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SearchButton from '../../../components/SearchButton';
import SegmentedControl from '../../../components/SegmentedControl';
import { SPACING } from '../../../theme/metrics';
import RecentCallList from '../components/RecentCallList';
import RegistrationStatus from '../components/RegistrationStatus';
import { useUnreturnedCallCount } from '../hooks/useUnreturnedCallCount';

export default function CallsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const unreturnedCount = useUnreturnedCallCount();

  const missedCount = unreturnedCount > 0 && (
    <AppText weight="bold" color="accentText" textDirection="ltr">
      {unreturnedCount}
    </AppText>
  );
  const tabs = [
    { value: 'all', label: t('calls.allTab') },
    { value: 'missed', label: t('calls.missedTab'), trailing: missedCount },
  ];
  return (
    <Screen>
      <ScreenHeader title={t('calls.title')} actions={<SearchButton />} />
      <RegistrationStatus />
      <SegmentedControl options={tabs} value={tab} style={styles.tabs} onChange={setTab} />
      <RecentCallList key={tab} isMissedOnly={tab === 'missed'} />
      <FloatingButton icon="keypad" label={t('dialpad.title')} onPress={() => navigation.navigate('Dialpad')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg },
});
