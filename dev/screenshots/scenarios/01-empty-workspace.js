import { matchStart, matchWhole } from '../labelPatterns.js';

export async function captureEmptyTabs({ t, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('mira');
  await waitForText(t('inbox.emptyTitle'));
  await saveScreenshot('inbox-empty');
  await pressControl(t('startConversation.title'));
  await saveScreenshot('start-conversation-empty');
  await pressControl(matchWhole(t('common.back')));
  await pressControl(t('notifications.title'));
  await saveScreenshot('notifications-empty');
  await pressControl(matchWhole(t('common.back')));

  await pressControl(t('contacts.title'), 'tab');
  await saveScreenshot('contacts-empty');
  await pressControl(t('directory.companies.tab'), 'tab');
  await saveScreenshot('companies-empty');
  await pressControl(t('tickets.title'), 'tab');
  await saveScreenshot('tickets-empty');
  await pressControl(t('tickets.priority'));
  await pressControl(t('tickets.priorities.urgent'), 'checkbox');
  await pressControl(t('pickers.done'));
  await saveScreenshot('tickets-no-results');

  await pressControl(t('calls.title'), 'tab');
  await saveScreenshot('calls-empty');
  await pressControl(t('calls.missedTab'), 'tab');
  await saveScreenshot('calls-missed-empty');
  await pressControl(matchWhole(t('calls.setUp')));
  await saveScreenshot('phone-system-empty');
}

export async function captureEmptyTools({ t, signIn, pressControl, saveScreenshot }) {
  const goBack = () => pressControl(matchWhole(t('common.back')));
  await signIn('mira');
  await pressControl(t('more.title'), 'tab');
  for (const [titleKey, screenName] of [
    ['articles.title', 'articles-empty'],
    ['calendar.title', 'calendar-empty'],
    ['savedReplies.title', 'saved-replies-empty'],
    ['channelSetup.title', 'channels-empty'],
    ['templates.title', 'templates-no-channel'],
  ]) {
    await pressControl(matchStart(t(titleKey)));
    await saveScreenshot(screenName);
    await goBack();
  }

  await pressControl(t('teamOverview.title'));
  await saveScreenshot('team-overview-empty');
  await pressControl(t('teamOverview.tabs.statistics'), 'tab');
  await saveScreenshot('team-reports-empty');
  await goBack();
  await pressControl(t('people.title'));
  await pressControl(t('people.tabs.teams'), 'tab');
  await saveScreenshot('teams-empty');
  await goBack();
  await pressControl(t('teamChat.title'));
  await saveScreenshot('team-chat-empty');
  await pressControl(t('teamChat.new'));
  await saveScreenshot('team-chat-new-empty');
}

export async function captureFirstRecords({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('mira');
  await pressControl(t('contacts.title'), 'tab');
  await pressControl(t('contacts.new'));
  await fillField(t('contacts.name'), 'Ece Kaya');
  await fillField(t('contacts.email'), 'ece.kaya.purchasing@international-hotels.example');
  await pressControl(t('common.save'));
  await waitForText(t('timeline.empty'));
  await saveScreenshot('contact-empty');
  await pressControl(matchWhole(t('common.back')));

  await pressControl(t('directory.companies.tab'), 'tab');
  await pressControl(t('companies.new'));
  await fillField(t('companies.name'), 'International Hotels');
  await pressControl(t('common.save'));
  await waitForText(t('timeline.empty'));
  await saveScreenshot('company-empty');
}

export async function captureLoadFailures({ page, t, backend, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('mira');
  await pressControl(t('more.title'), 'tab');
  await page.route(`${backend.urls.functionsUrl}/runOperation`, (route) => route.abort());
  await pressControl(t('teamOverview.title'));
  await waitForText(t('loadState.errorTitle'));
  await saveScreenshot('load-error');
  await page.context().setOffline(true);
  await pressControl(t('teamOverview.tabs.statistics'), 'tab');
  await waitForText(t('loadState.offlineStrip'));
  await saveScreenshot('load-offline');
}
