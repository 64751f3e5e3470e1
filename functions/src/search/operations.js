export { searchRecords } from './searchRecords.js';
export { searchWorkspace } from './searchWorkspace.js';
