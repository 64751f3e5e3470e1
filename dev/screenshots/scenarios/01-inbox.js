import { matchStart } from '../labelPatterns.js';

export async function captureInbox({ page, t, signIn, pressControl, findControl, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await waitForText('Elif Şahin');
  await findControl(matchStart(`${t('inbox.tabs.all')} \\d`), 'tab').waitFor();
  await saveScreenshot('inbox');
  await pressControl(t('inbox.tabs.unassigned'), 'tab');
  await saveScreenshot('inbox-unassigned');

  const { x, y, width, height } = await findControl(/^İpek Işık/).boundingBox();
  const isRtl = (await page.locator('body').getAttribute('dir')) === 'rtl';
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + (isRtl ? 120 : -120), y + height / 2, { steps: 10 });
  await saveScreenshot('inbox-swipe');
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.reload();
  await page.mouse.up();

  await pressControl(matchStart(t('inbox.tabs.all')), 'tab');
  await saveScreenshot('inbox-all');
  await pressControl(t('inbox.allChannels'));
  await saveScreenshot('inbox-channel-filter');
  await pressControl(t('channelTypes.facebook'), 'radio');
  await pressControl(t('common.labelledValue', { label: t('inbox.status'), value: t('inbox.statuses.open') }));
  await page.getByRole('radio', { name: t('inbox.statuses.closed'), exact: true }).click();
  await waitForText(t('inbox.noResultsTitle'));
  await saveScreenshot('inbox-no-results');
}

export async function captureLoadingInbox({ page, backend, signIn, saveScreenshot }) {
  await page.route(`${backend.urls.firestoreUrl}/**`, (route) => route.abort());
  await signIn('deniz', { shouldWaitForData: false });
  await saveScreenshot('inbox-loading');
}
