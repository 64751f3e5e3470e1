import CalendarItemFormScreen from './screens/CalendarItemFormScreen';
import CalendarItemScreen from './screens/CalendarItemScreen';
import CalendarScreen from './screens/CalendarScreen';
import OverdueTasksScreen from './screens/OverdueTasksScreen';

export { default as ReminderTasks } from './components/ReminderTasks';

export const CALENDAR_SCREENS = {
  Calendar: CalendarScreen,
  CalendarItem: CalendarItemScreen,
  CalendarItemForm: CalendarItemFormScreen,
  OverdueTasks: OverdueTasksScreen,
};
