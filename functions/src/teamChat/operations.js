export { createTeamGroup } from './createTeamGroup.js';
export { leaveTeamGroup } from './leaveTeamGroup.js';
export { markTeamThreadRead } from './markTeamThreadRead.js';
export { muteTeamThread } from './muteTeamThread.js';
export { openDirectThread } from './openDirectThread.js';
export { sendTeamMessage } from './sendTeamMessage.js';
export { updateTeamGroup } from './updateTeamGroup.js';
