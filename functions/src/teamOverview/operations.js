export { getTeamStatistics } from './getTeamStatistics.js';
export { getTeamWorkload } from './getTeamWorkload.js';
export { transferAllConversations } from './transferAllConversations.js';
