import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FloatingButton from '../../../components/FloatingButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import { SPACING } from '../../../theme/metrics';
import InvitationList from '../components/InvitationList';
import TeamList from '../components/TeamList';
import UserList from '../components/UserList';

const LISTS_BY_TAB = { users: UserList, invitations: InvitationList, teams: TeamList };

export default function PeopleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { tab = 'users', changedAt } = route.params ?? {};
  const List = LISTS_BY_TAB[tab];
  const tabOptions = Object.keys(LISTS_BY_TAB).map((value) => ({ value, label: t(`people.tabs.${value}`) }));

  return (
    <Screen>
      <ScreenHeader title={t('people.title')} onBack={navigation.goBack} />
      <SegmentedControl
        options={tabOptions}
        value={tab}
        style={styles.tabs}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <List key={changedAt} />
      {tab === 'teams' ? (
        <FloatingButton
          icon="add"
          label={t('team.newTitle')}
          bottomInset={insets.bottom}
          onPress={() => navigation.navigate('Team', {})}
        />
      ) : (
        <FloatingButton
          icon="person-add-outline"
          label={t('invite.title')}
          bottomInset={insets.bottom}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
