import TicketFormScreen from './screens/TicketFormScreen';
import TicketScreen from './screens/TicketScreen';

export { default as TicketsScreen } from './screens/TicketsScreen';

export const TICKET_SCREENS = { Ticket: TicketScreen, TicketForm: TicketFormScreen };
