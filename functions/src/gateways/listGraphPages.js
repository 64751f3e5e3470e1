import { ProviderError, RETRYABLE_FAILURE } from './ProviderError.js';

const PAGE_SIZE = 100;
// The longest edge is a business account's 6,000 templates.
const MAX_PAGE_COUNT = 250;

/**
 * Returns the items of every page of a Graph API edge, and never a part of them. It follows cursors, so the token never
 * goes to `paging.next`.
 */
export async function listGraphPages(graphApi, { query, ...request }) {
  const items = [];
  let after = null;
  for (let pageCount = 1; ; pageCount += 1) {
    const pageQuery = { ...query, limit: PAGE_SIZE, ...(after && { after }) };
    const { data, paging } = await graphApi.sendRequest({
      ...request,
      method: 'GET',
      query: pageQuery,
      requiredField: 'data',
    });
    items.push(...data);
    if (!paging?.next) {
      return items;
    }
    after = paging.cursors?.after;
    if (!after || pageCount === MAX_PAGE_COUNT) {
      const message = `Edge ${request.pathSegments.join('/')} cannot be read beyond pageCount ${pageCount}`;
      throw new ProviderError({ ...RETRYABLE_FAILURE, message });
    }
  }
}
