import { useTranslation } from 'react-i18next';

import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useNow } from '../../../hooks/useNow';
import CalendarItemRow from '../components/CalendarItemRow';
import { useOverdueTasks } from '../hooks/useOverdueTasks';

export default function OverdueTasksScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Screen>
      <ScreenHeader title={t('calendar.overdueTasks')} onBack={navigation.goBack} />
      <QueryList
        query={useOverdueTasks(now)}
        emptyState={{
          icon: 'checkmark-done-outline',
          title: t('calendar.noOverdueTitle'),
          message: t('calendar.noOverdueMessage'),
        }}
        renderItem={({ item }) => <CalendarItemRow shouldShowDay item={item} now={now} />}
      />
    </Screen>
  );
}
