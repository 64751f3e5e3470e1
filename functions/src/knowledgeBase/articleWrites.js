import { convertMarkdownToPlainText } from '@dostika/domain/markdownText';
import { listSearchWords } from '@dostika/domain/searchText';

import { upsertIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { deleteSearchEntry, setSearchEntry } from '../search/searchIndex.js';

export function getArticlesRef(workspaceRef) {
  return workspaceRef.collection('articles');
}

export function getHelpCenterUrl({ settings, workspaceRef }) {
  return `${settings.functionsUrl}/serveHelpCenter/${workspaceRef.id}`;
}

/** Creates or updates the article of `snapshot` in a `commitWithRetry` batch. */
export function saveArticle(context, batch, snapshot, changes) {
  const { id, ...fields } = { createdAt: context.getNow(), ...decodeSnapshot(snapshot), ...changes };
  const article = {
    ...fields,
    // Tokenized once here, so that a phone's first search does not tokenize every body.
    bodyWords: listSearchWords(convertMarkdownToPlainText(fields.body)).join(' '),
    publicUrl: fields.isPublic ? `${getHelpCenterUrl(context)}/${snapshot.id}` : null,
  };
  upsertIfUnchanged(batch, snapshot, encodeWithUpdatedAt(article));

  // Phones search their own copy. The server searches only for customers, so its index omits internal articles.
  const writeSearchEntry = article.isPublic ? setSearchEntry : deleteSearchEntry;
  writeSearchEntry(batch, context.workspaceRef, snapshot.ref, article);
}
