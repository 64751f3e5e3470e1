import { getUserRef, getWorkspaceRef } from '../../../functions/src/database/references.js';
import { matchStart, matchWhole } from '../labelPatterns.js';

const UNMATCHED_TEXT = 'xylophone';
const DAY_MS = 24 * 60 * 60 * 1000;

// [screen name, key of the expected text, route]
const MISSING_RECORDS = [
  ['ticket-missing', 'records.missingTitle', { name: 'Ticket', params: { ticketId: 'deleted' } }],
  [
    'conversation-missing',
    'conversation.missingTitle',
    { name: 'Conversation', params: { conversationId: 'deleted' } },
  ],
  ['email-missing', 'errors.not-found', { name: 'Email', params: { conversationId: 'deleted', messageId: 'deleted' } }],
  ['team-thread-missing', 'teamChat.noAccessTitle', { name: 'TeamThread', params: { threadId: 'deleted' } }],
  [
    'template-missing',
    'templatePicker.unavailableTitle',
    { name: 'TemplateValues', params: { templateId: 'deleted' } },
  ],
  [
    'channel-account-missing',
    'channelSetup.otherAccountTitle',
    { name: 'ChooseAccount', params: { type: 'facebook', grantId: 'empty' } },
  ],
];

function getEmptyWorkspaceRef({ services, demoData }) {
  return getWorkspaceRef(services.firestore, demoData.accounts.find(({ userId }) => userId === 'mira').workspaceId);
}

function answerWithNoAccounts(route) {
  const isAccountList = route.request().postDataJSON()?.data.operationName === 'listGrantedAccounts';
  return isAccountList ? route.fulfill({ json: { result: { accounts: [] } } }) : route.continue();
}

// A notification outlasts the record that it opens.
export async function captureMissingRecords({ page, t, backend, signIn, pressControl, waitForText, saveScreenshot }) {
  const notificationsRef = getUserRef(getEmptyWorkspaceRef(backend), 'mira').collection('notifications');
  for (const [screenName, , route] of MISSING_RECORDS) {
    await notificationsRef.add({
      kind: 'mention',
      title: screenName,
      body: '',
      route,
      isRead: true,
      at: new Date(Date.now() - DAY_MS),
    });
  }
  await signIn('mira');
  await page.route(`${backend.urls.functionsUrl}/runOperation`, answerWithNoAccounts);
  await pressControl(t('notifications.title'));

  for (const [screenName, textKey] of MISSING_RECORDS) {
    await pressControl(screenName);
    await waitForText(t(textKey));
    await saveScreenshot(screenName);
    await pressControl(matchWhole(t('common.back')));
  }
}

export async function captureMissingOutcomeCodes({ t, backend, signIn, pressControl, waitForText, saveScreenshot }) {
  await backend.services.firestore.recursiveDelete(getEmptyWorkspaceRef(backend).collection('outcomeCodes'));
  await signIn('mira');
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('outcomeCodes.title'));
  await waitForText(t('outcomeCodes.emptyTitle'));
  await saveScreenshot('outcome-codes-empty');
}

export async function captureUnmatchedSearches({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  for (const [titleKey, fieldKey, screenName] of [
    ['articles.title', 'articles.search', 'articles-no-results'],
    ['savedReplies.title', 'savedReplies.search', 'saved-replies-no-results'],
    ['templates.title', 'templatePicker.search', 'templates-no-results'],
  ]) {
    await pressControl(matchStart(t(titleKey)));
    await fillField(t(fieldKey), UNMATCHED_TEXT);
    await saveScreenshot(screenName);
    await pressControl(matchWhole(t('common.back')));
  }

  await pressControl(t('contacts.title'), 'tab');
  await fillField(t('directory.contacts.search'), UNMATCHED_TEXT);
  await waitForText(t('search.noResultsTitle'));
  await saveScreenshot('contacts-no-results');

  await pressControl(t('inbox.title'), 'tab');
  await pressControl(t('startConversation.title'));
  await pressControl(t('pickers.chooseContact'));
  await saveScreenshot('contact-picker');
  await fillField(t('pickers.searchContacts'), UNMATCHED_TEXT);
  await waitForText(t('pickers.noMatches'));
  await saveScreenshot('contact-picker-no-results');
}
