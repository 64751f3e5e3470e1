import { addTestChannel } from '../../../tests/support/addTestChannel.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { findRelatedArticles } from './findRelatedArticles.js';

const backend = setUpBackend();

const ARTICLE = {
  articleId: 'returns',
  title: 'Returns',
  category: 'Orders',
  language: 'en',
  body: 'Refunds take **5 days**.',
};

async function createArticleFixture(fields) {
  const workspace = await backend.createWorkspace();
  const { admin, services, workspaceRef, runOperationAs } = workspace;
  const addArticle = (changes) => runOperationAs(admin, 'createArticle', { ...ARTICLE, ...changes });
  await addArticle(fields);

  return {
    ...workspace,
    addArticle,
    changeArticle: (changes) => runOperationAs(admin, 'updateArticle', { articleId: 'returns', changes }),
    fetchPage: (suffix) => fetch(`${backend.functionsUrl}/serveHelpCenter/${workspaceRef.id}${suffix}`),
    findRelatedIds: async (text) =>
      (await findRelatedArticles({ ...services, workspaceRef }, text)).map(({ id }) => id),
  };
}

test('an empty title is refused', async () => {
  await expect(createArticleFixture({ title: ' ' })).rejects.toMatchObject({ details: { field: 'title' } });
});

test('a public article is served at its publicUrl', async () => {
  const { readDocument } = await createArticleFixture({ isPublic: true });

  const response = await fetch((await readDocument('articles/returns')).publicUrl);

  expect(await response.text()).toContain('<h1>Returns</h1><p>Refunds take <strong>5 days</strong>.</p>');
});

test('an Arabic article is served right to left', async () => {
  const { fetchPage } = await createArticleFixture({ isPublic: true, language: 'ar' });

  expect(await (await fetchPage('/returns')).text()).toContain('<html lang="ar" dir="rtl">');
});

test.each(['/returns', '', '?query="><script>'])('markup stays inert on the page %j', async (suffix) => {
  const markup = '"><script>alert(1)</script>';
  const { fetchPage } = await createArticleFixture({ isPublic: true, title: markup, category: markup, body: markup });

  const response = await fetchPage(suffix);

  expect(response.status).toBe(200);
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'none'");
  expect(await response.text()).not.toContain('<script');
});

test.each(['/returns', '/missing', '/returns/more', '/__id__', ''])(
  'with only an internal article, %j is not found',
  async (suffix) => {
    const { fetchPage } = await createArticleFixture();

    expect((await fetchPage(suffix)).status).toBe(404);
  },
);

test('an article that becomes internal is no longer served', async () => {
  const { changeArticle, fetchPage } = await createArticleFixture({ isPublic: true });

  await changeArticle({ isPublic: false });

  expect((await fetchPage('/returns')).status).toBe(404);
});

test.each(['', '?query=refund'])('the index page %j lists only public articles', async (suffix) => {
  const { addArticle, fetchPage } = await createArticleFixture({ isPublic: true });
  await addArticle({ articleId: 'limits', title: 'Discount limits' });

  const html = await (await fetchPage(suffix)).text();

  expect(html).toContain('>Returns</a>');
  expect(html).not.toContain('Discount limits');
});

test('related articles are the public matches, a match in the title first', async () => {
  const { addArticle, findRelatedIds } = await createArticleFixture({ isPublic: true });
  await addArticle({ articleId: 'refunds', title: 'Refund times', isPublic: true });
  await addArticle({ articleId: 'limits', title: 'Refund limits' });
  await addArticle({ articleId: 'care', title: 'Washing', body: 'Use cold water.', isPublic: true });

  expect(await findRelatedIds('Hello, when will I be refunded?')).toEqual(['refunds', 'returns']);
});

test('deleting an edited article removes its search entry', async () => {
  const { admin, changeArticle, runOperationAs, listDocuments } = await createArticleFixture({ isPublic: true });
  await changeArticle({ title: 'Exchanges' });

  await runOperationAs(admin, 'deleteArticle', { articleId: 'returns' });

  expect(await listDocuments('searchEntries')).toEqual([]);
});

test('an AI prompt has the matching public article and no internal one', async () => {
  const workspace = await createArticleFixture({ isPublic: true });
  await workspace.addArticle({ articleId: 'limits', title: 'Refund limits' });
  const { receiveMessage, runPendingJobs } = await addTestChannel(workspace, { type: 'facebook', aiEnabled: true });

  await receiveMessage({ body: 'When is my refund?' });
  await runPendingJobs();

  const [{ content }] = backend.fakeAi.getRequests().at(-1).messages;
  expect(content).toContain(ARTICLE.body);
  expect(content).not.toContain('Refund limits');
});
