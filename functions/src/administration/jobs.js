export { reassignOpenWork as userDeactivated } from './reassignOpenWork.js';
