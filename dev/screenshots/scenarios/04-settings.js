import { matchWhole } from '../labelPatterns.js';

export async function captureMore({ t, signIn, pressControl, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await saveScreenshot('more');
  await pressControl(matchWhole(t('settings.title')));
  await saveScreenshot('settings');
  await pressControl(t('settings.appearance'));
  await saveScreenshot('settings-appearance');
  await pressControl(t('settings.appearances.system'), 'radio');
  await pressControl(t('settings.language'));
  await saveScreenshot('settings-language');
}

export async function captureNotifications({ page, t, backend, signIn, pressControl, findControl, saveScreenshot }) {
  await page.addInitScript('globalThis.DOSTIKA_DENY_NOTIFICATIONS = true');
  await page.reload();
  await signIn('kerem');
  await saveScreenshot('inbox-notifications-off');

  const channel = backend.demoData.channels.find(({ type }) => type === 'whatsapp');
  await backend.fakeMeta.sendCustomerMessage(channel, { waId: '553188887777', body: 'Paid! When will it ship?' });
  await findControl('Rafael Souza', 'alert').waitFor();
  await saveScreenshot('notification-banner');
  await pressControl(t('notifications.titleWithUnread'));
  await saveScreenshot('notifications');
}

export async function captureOfflineWork({ page, t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl('Dilnoza Karimova');
  await waitForText('I returned the robe');
  await page.context().setOffline(true);
  await fillField(t('thread.messageInput'), 'I will send a corrected invoice today.');
  await pressControl(t('thread.send'));
  await waitForText(t('loadState.offlineStrip'));
  await saveScreenshot('conversation-offline');
  await pressControl(t('common.back'));
  await pressControl('Camille Roux');
  await fillField(t('thread.messageInput'), 'It is back on Monday');
  await pressControl(t('common.back'));
  await saveScreenshot('inbox-offline');

  await pressControl(t('more.title'), 'tab');
  await pressControl(t('unsent.title'));
  await saveScreenshot('unsent-items');
  await pressControl(t('common.back'));
  await pressControl(t('settings.signOut'));
  await saveScreenshot('sign-out');
  await pressControl(t('common.cancel'));
  await pressControl(t('unsent.title'));
  await page.context().setOffline(false);
  await waitForText(t('unsent.emptyTitle'));
  await saveScreenshot('unsent-items-empty');
}
