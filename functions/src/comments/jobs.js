export { addPostContext as commentStored } from './addPostContext.js';
export { hideFilteredComment as commentFiltered } from './hideFilteredComment.js';
