export { leaveAllGroups as userDeactivated } from './leaveTeamGroup.js';
export { notifyOfTeamMessage as teamMessageStored } from './notifyOfTeamMessage.js';
