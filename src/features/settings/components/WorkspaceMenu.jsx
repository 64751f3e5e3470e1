import { hasMinimumRole } from '@dostika/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import NavigationRow from '../../../components/NavigationRow';
import SectionTitle from '../../../components/SectionTitle';
import { selectSessionUser } from '../../../store/session/sessionSlice';

const WORKSPACE_ENTRIES = [
  { routeName: 'Channels', icon: 'git-network-outline', titleKey: 'channelSetup.title', minimumRole: 'admin' },
  { routeName: 'Templates', icon: 'reader-outline', titleKey: 'templates.title', minimumRole: 'admin' },
  { routeName: 'People', icon: 'people-circle-outline', titleKey: 'people.title', minimumRole: 'admin' },
  { routeName: 'PhoneSystem', icon: 'server-outline', titleKey: 'phoneSystem.title', minimumRole: 'admin' },
  { routeName: 'OutcomeCodes', icon: 'pricetags-outline', titleKey: 'outcomeCodes.title', minimumRole: 'admin' },
  {
    routeName: 'WorkspaceSettings',
    icon: 'business-outline',
    titleKey: 'workspaceSettings.title',
    minimumRole: 'admin',
  },
];

/** The workspace screens that the user's role may open. */
export default function WorkspaceMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSelector(selectSessionUser);
  const entries = WORKSPACE_ENTRIES.filter(({ minimumRole }) => hasMinimumRole(role, minimumRole));

  return (
    <>
      {entries.length > 0 && <SectionTitle title={t('more.workspace')} />}
      {entries.map(({ routeName, icon, titleKey }) => (
        <NavigationRow key={routeName} icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(routeName)} />
      ))}
    </>
  );
}
