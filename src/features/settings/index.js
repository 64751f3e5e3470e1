import SettingsScreen from './screens/SettingsScreen';
import UnsentItemsScreen from './screens/UnsentItemsScreen';

export { default as MoreScreen } from './screens/MoreScreen';

export const SETTINGS_SCREENS = { Settings: SettingsScreen, UnsentItems: UnsentItemsScreen };
