export { addTicketComment } from './addTicketComment.js';
export { createTicket } from './createTicket.js';
export { updateTicket } from './updateTicket.js';
