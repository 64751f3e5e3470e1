import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { DEMO_ARTICLES } from '../../dev/seed/demoArticles';
import { addTestChannel } from '../support/addTestChannel';
import { createWorkspace } from '../support/app/devBackend';
import { openFromMore } from '../support/app/openFromMore';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl } from '../support/app/userActions';

function storeDemoArticles({ admin, runOperationAs }) {
  return Promise.all(DEMO_ARTICLES.map((article) => runOperationAs(admin, 'createArticle', article)));
}

async function launchWithArticles(memberName) {
  const workspace = await createWorkspace();
  await storeDemoArticles(workspace);
  const phone = await launchSignedIn(workspace[memberName]);
  await phone.waitUntilCached('Goodwill discounts');
  return { ...workspace, phone };
}

test('after a restart offline, a search finds titles before bodies', async () => {
  const { phone } = await launchWithArticles('agent');
  await phone.setOnline(false);
  await phone.restartApp();
  await openFromMore('Knowledge base');

  await fillField('Search articles', 'delivery late');

  await waitFor(() => expect(screen.queryByText('Returns and exchanges')).not.toBeOnTheScreen());
  const [firstTitle, secondTitle] = screen.getAllByText(/^(Delivery times and costs|Goodwill discounts)$/);
  expect(firstTitle).toHaveTextContent('Delivery times and costs');
  expect(secondTitle).toHaveTextContent('Goodwill discounts');
});

test('the language filter hides the articles of other languages', async () => {
  await launchWithArticles('agent');
  await openFromMore('Knowledge base');

  await pressControl('Language: All languages');
  await pressControl('Türkçe', 'radio');

  await waitFor(() => expect(screen.queryByText('Returns and exchanges')).not.toBeOnTheScreen());
  expect(await screen.findByText('İade ve değişim')).toBeOnTheScreen();
});

test("an agent copies an article's link, but cannot edit it", async () => {
  const { readDocument } = await launchWithArticles('agent');
  await openFromMore('Knowledge base');
  await pressControl('Returns and exchanges');

  await pressControl('Copy link');

  expect(setStringAsync).toHaveBeenLastCalledWith((await readDocument('articles/returns')).publicUrl);
  expect(screen.queryByLabelText('Edit')).not.toBeOnTheScreen();
});

test('an admin previews and saves a new article, which is internal', async () => {
  const { admin, listDocuments } = await createWorkspace();
  await launchSignedIn(admin);
  await openFromMore('Knowledge base');
  await pressControl('Create article');
  await fillField('Title', 'Gift wrapping');
  await fillField('Text', '## Price\n\nIt is **free**.');
  await fillField('Category', 'Orders');

  await pressControl('Preview', 'tab');
  await screen.findByRole('heading', { name: 'Price' });
  await screen.findByText('free');
  await pressControl('Save');

  await screen.findByLabelText('Copy text');
  expect(await listDocuments('articles')).toMatchObject([{ title: 'Gift wrapping', isPublic: false, publicUrl: null }]);
});

test('an admin deletes an article', async () => {
  const { readDocument } = await launchWithArticles('admin');
  await openFromMore('Knowledge base');
  await pressControl('Goodwill discounts');

  await pressControl('Delete article');
  await pressControl('Delete');

  await screen.findByLabelText('Search articles');
  expect(await readDocument('articles/goodwill')).toBeNull();
});

test('an article that was deleted while the app was closed leaves the list', async () => {
  const { admin, phone, runOperationAs } = await launchWithArticles('agent');
  await phone.stopApp();
  await runOperationAs(admin, 'deleteArticle', { articleId: 'goodwill' });

  await phone.launchApp();
  await openFromMore('Knowledge base');

  await screen.findByText('Returns and exchanges');
  await waitFor(() => expect(screen.queryByText('Goodwill discounts')).not.toBeOnTheScreen());
});

async function expandArticleInPicker(title) {
  await storeDemoArticles(await openOwnConversation({ body: 'How do I wash linen?' }));
  await pressControl('Attach');
  await pressControl('Article');
  await screen.findByText('Matches the customer’s last message');
  await pressControl(title);
}

test.each([
  ['Insert text', /^Wash at \*30 °C\* without/],
  ['Insert link', /^http\S+\/serveHelpCenter\/\S+\/linen-care$/],
])('%s puts a suggested article in a WhatsApp reply', async (buttonName, expected) => {
  await expandArticleInPicker('Washing linen and cotton towels');

  await pressControl(buttonName);

  expect(await screen.findByDisplayValue(expected)).toBeOnTheScreen();
});

test('an internal article cannot be inserted as a link', async () => {
  await expandArticleInPicker('Goodwill discounts');

  await screen.findByLabelText('Insert text');

  expect(screen.queryByLabelText('Insert link')).not.toBeOnTheScreen();
});

test('an article is inserted into an email as HTML', async () => {
  const mailbox = await addTestChannel(await createWorkspace(), { type: 'email' });
  await storeDemoArticles(mailbox);
  await mailbox.receiveMessage();
  await mailbox.takeOverConversation();
  await launchSignedIn(mailbox.agent);
  await pressControl('Derya Koç');
  await pressControl('Reply by email');
  await pressControl('Attach');
  await pressControl('Article');

  await pressControl('Returns and exchanges');
  await pressControl('Insert text');

  expect(await screen.findByDisplayValue(/<strong>30 days<\/strong>.*<ul><li>/)).toBeOnTheScreen();
});
