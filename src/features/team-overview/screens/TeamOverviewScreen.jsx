import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import { SPACING } from '../../../theme/metrics';
import StatisticsTab from '../components/StatisticsTab';
import WorkloadTab from '../components/WorkloadTab';

export default function TeamOverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('workload');
  const tabOptions = ['workload', 'statistics'].map((value) => ({ value, label: t(`teamOverview.tabs.${value}`) }));

  return (
    <Screen>
      <ScreenHeader title={t('teamOverview.title')} onBack={navigation.goBack} />
      <SegmentedControl options={tabOptions} value={tab} style={styles.tabs} onChange={setTab} />
      {tab === 'workload' ? <WorkloadTab /> : <StatisticsTab />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
