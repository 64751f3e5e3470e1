import { prefetchQuery } from '../cache/prefetchThunks';
import { documentsRemoved } from '../documents/documentsSlice';
import { runOperation } from '../operations/runOperation';
import { ALL_ARTICLES_QUERY } from './articleQueries';

export function syncArticles() {
  return prefetchQuery(ALL_ARTICLES_QUERY);
}

export function createArticle(articleId, fields) {
  return runOperation('createArticle', { articleId, ...fields });
}

export function updateArticle(articleId, changes) {
  return runOperation('updateArticle', { articleId, changes });
}

export function deleteArticle(articleId) {
  return async (dispatch) => {
    await dispatch(runOperation('deleteArticle', { articleId }));
    dispatch(documentsRemoved({ collectionPath: 'articles', ids: [articleId] }));
  };
}
