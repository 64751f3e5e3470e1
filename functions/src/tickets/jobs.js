export { notifyOfAssignment as ticketAssigned, notifyOfComment as ticketCommented } from './ticketNotifications.js';
