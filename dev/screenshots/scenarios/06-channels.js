import { WIDGET_TEXTS } from '../../../functions/src/channels/livechat/widget/texts.js';
import { matchWhole } from '../labelPatterns.js';

export async function captureEmail({ page, t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl('Jonas Weber');
  await waitForText('Rechnung 2041.pdf');
  await saveScreenshot('email-thread');
  await page.getByRole('article').filter({ hasText: 'Rechnung 2041.pdf' }).getByText(t('email.open')).click();
  await waitForText(t('email.showImages'));
  await saveScreenshot('email-viewer');
  await pressControl(t('common.back'));

  await pressControl(t('email.replyByEmail'));
  await fillField(t('email.bodyLabel'), 'Hello Jonas, the corrected invoice goes out ');
  await pressControl(t('email.formats.bold'));
  await page.keyboard.insertText('today');
  await saveScreenshot('email-reply');
  await pressControl(t('email.formats.bold'));
  await page.keyboard.insertText('. /');
  await saveScreenshot('email-saved-replies');
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));

  await pressControl(t('startConversation.title'));
  await pressControl(t('email.writeInstead'));
  await saveScreenshot('email-new');
}

export async function captureSocialChannels({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await saveScreenshot('inbox-channels');
  const threads = { 'Camille Roux': 'instagram', 'Marco Bellini': 'live-chat', 'Hannah Becker': 'facebook' };
  for (const [contactName, channelName] of Object.entries(threads)) {
    await pressControl(contactName);
    await saveScreenshot(`conversation-${channelName}`);
    await pressControl(t('common.back'));
  }

  await pressControl(t('comments.titleWithWaiting'));
  await waitForText('noor.home');
  await saveScreenshot('comments');
  await pressControl(t('comments.statuses.done'), 'tab');
  await saveScreenshot('comments-empty');
  await pressControl(t('comments.statuses.flagged'), 'tab');
  await pressControl(matchWhole(t('thread.reply')));
  await fillField(t('comments.replyLabel'), 'Sorry, Peter. We are checking it now.');
  await saveScreenshot('comments-reply');
}

export async function captureLiveChatWidget(driver) {
  const { page, language, backend, pressControl, fillField, waitForText, saveScreenshot } = driver;
  const texts = WIDGET_TEXTS[language];
  const shopUrl = `${backend.urls.consoleUrl}/shop?site=kumsal-shop`;
  // The widget takes the language of its page.
  await page.addInitScript(
    `document.addEventListener('readystatechange', () => { document.documentElement.lang = '${language}'; })`,
  );
  await page.goto(shopUrl);
  await pressControl(texts.open);
  await saveScreenshot('widget-start');
  await fillField(texts.write, 'Do you ship to Milan?');
  await pressControl(texts.send);
  await waitForText('Welcome to Kumsal Store');
  await saveScreenshot('widget');
}
