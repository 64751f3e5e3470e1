import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CountBadge from '../../../components/CountBadge';
import NavigationRow from '../../../components/NavigationRow';
import SectionTitle from '../../../components/SectionTitle';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { selectUnreadThreadCount } from '../../../store/teamChat/teamChatSelectors';

export default function WorkMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadThreadCount);
  const isSupervisor = useSelector((state) => selectHasRole(state, 'supervisor'));

  return (
    <>
      <SectionTitle title={t('more.work')} />
      <NavigationRow
        icon="chatbox-outline"
        title={t('teamChat.title')}
        trailing={<CountBadge count={unreadCount} />}
        onPress={() => navigation.navigate('TeamChat')}
      />
      <NavigationRow
        icon="calendar-outline"
        title={t('calendar.title')}
        onPress={() => navigation.navigate('Calendar')}
      />
      <NavigationRow
        icon="book-outline"
        title={t('articles.title')}
        onPress={() => navigation.navigate('KnowledgeBase')}
      />
      {isSupervisor && (
        <>
          <NavigationRow
            icon="bookmark-outline"
            title={t('savedReplies.title')}
            onPress={() => navigation.navigate('SavedReplies')}
          />
          <NavigationRow
            icon="stats-chart-outline"
            title={t('teamOverview.title')}
            onPress={() => navigation.navigate('TeamOverview')}
          />
        </>
      )}
    </>
  );
}
