export { createArticle } from './createArticle.js';
export { deleteArticle } from './deleteArticle.js';
export { updateArticle } from './updateArticle.js';
