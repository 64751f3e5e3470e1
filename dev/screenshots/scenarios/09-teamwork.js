import { matchWhole } from '../labelPatterns.js';

async function openFromMore({ t, pressControl }, titleKey) {
  await pressControl(t('more.title'), 'tab');
  await pressControl(t(titleKey));
}

export async function captureKnowledgeBase(driver) {
  const { t, page, backend, signIn, pressControl, fillField, waitForText, saveScreenshot } = driver;
  await signIn('deniz');
  await openFromMore(driver, 'articles.title');
  await waitForText('Goodwill discounts');
  await saveScreenshot('articles');
  await fillField(t('articles.search'), 'deliver');
  await page.getByText('Washing linen').waitFor({ state: 'hidden' });
  await saveScreenshot('articles-search');
  await pressControl('times and costs');
  await saveScreenshot('article');
  await pressControl(t('common.edit'));
  await saveScreenshot('article-form');

  await page.goto(`${backend.urls.functionsUrl}/serveHelpCenter/${backend.demoData.workspaceId}`);
  await saveScreenshot('help-center');
  await pressControl(/Delivery times|مواعيد الشحن/, 'link');
  await saveScreenshot('help-center-article');
}

export async function captureCalendar(driver) {
  const { t, signIn, pressControl, waitForText, saveScreenshot } = driver;
  await signIn('deniz');
  await openFromMore(driver, 'calendar.title');
  await waitForText('Spring collection review');
  await saveScreenshot('calendar-month');
  await pressControl(matchWhole(t('unsent.review')));
  await saveScreenshot('calendar-overdue');
  await pressControl(t('common.back'));
  await pressControl('Call back about the invoice');
  await saveScreenshot('calendar-item');
  await pressControl(t('common.back'));
  await pressControl(t('calendar.views.week'), 'tab');
  await saveScreenshot('calendar-week');
  await pressControl(t('calendar.views.day'), 'tab');
  await saveScreenshot('calendar-today');
  await pressControl(t('calendar.next'));
  await saveScreenshot('calendar-day');
  await pressControl(t('calendar.add'));
  await pressControl(t('common.save'));
  await saveScreenshot('calendar-form');
  await pressControl(matchWhole(t('common.back')));
  await pressControl(matchWhole(t('unsent.review')));
  const overdueTasks = driver.page.getByRole('checkbox');
  while ((await overdueTasks.count()) > 0) {
    await pressControl('', 'checkbox');
  }
  await saveScreenshot('calendar-overdue-empty');
}

export async function captureTeamChat({ t, page, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await saveScreenshot('more-work');
  await pressControl(t('teamChat.title'));
  await waitForText('Spring campaign');
  await saveScreenshot('team-chat');
  await pressControl('Customer care');
  await waitForText('back in stock');
  await page.getByRole('article').locator('img').first().waitFor();
  await saveScreenshot('team-thread');
  await pressControl('Customer care');
  await saveScreenshot('team-group');
  await pressControl(t('teamChat.editGroup'));
  await saveScreenshot('team-group-form');
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));
  await pressControl(t('teamChat.new'));
  await saveScreenshot('team-chat-new');
  await pressControl('Selin Demir');
  await saveScreenshot('team-thread-direct');
}

export async function captureArticlePicker({ t, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl('Elif Şahin');
  await pressControl(t('attachments.attach'));
  await pressControl(t('articlePicker.tile'));
  await waitForText(t('articlePicker.suggested'));
  await pressControl('Delivery times and costs');
  await saveScreenshot('article-picker');
}
