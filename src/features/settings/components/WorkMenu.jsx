import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CountBadge from '../../../components/CountBadge';
import NavigationRow from '../../../components/NavigationRow';
import SectionTitle from '../../../components/SectionTitle';
import { selectUnreadThreadCount } from '../../../store/teamChat/teamChatSelectors';

export default function WorkMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadThreadCount);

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
    </>
  );
}
