const PAGE_SIZE = 100;

/** Returns the items of every page of a Graph API edge. It follows cursors, so the token never goes to `paging.next`. */
export async function listGraphPages(graphApi, { query, ...request }) {
  const items = [];
  let after = null;
  do {
    const pageQuery = { ...query, limit: PAGE_SIZE, ...(after && { after }) };
    const { data, paging } = await graphApi.sendRequest({ ...request, method: 'GET', query: pageQuery });
    items.push(...data);
    after = paging?.next && paging.cursors.after;
  } while (after);
  return items;
}
