import { setChannelStatus } from '../../../functions/src/channels/setChannelStatus.js';
import { getWorkspaceRef } from '../../../functions/src/database/references.js';
import { SAMPLE_MEDIA } from '../../seed/media/sampleMedia.js';
import { matchStart } from '../labelPatterns.js';

export async function captureChannelConnection({
  page,
  t,
  signIn,
  pressControl,
  fillField,
  waitForText,
  saveScreenshot,
}) {
  await signIn('mira');
  await pressControl(t('channelSetup.connect'));
  await saveScreenshot('channel-connect');
  await pressControl(t('channelSetup.typeHints.email'));
  await saveScreenshot('channel-mail-account');
  await pressControl(t('common.back'));
  await pressControl(t('channelSetup.typeHints.livechat'));
  await saveScreenshot('channel-connect-live-chat');
  await pressControl(t('common.back'));

  const [popup] = await Promise.all([page.waitForEvent('popup'), pressControl(t('channelSetup.typeHints.whatsapp'))]);
  await popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
  await pressControl('02 01', 'radio');
  await fillField(t('channelSetup.pin'), '123456');
  await saveScreenshot('channel-choose-account');
  // The fake Meta server outlasts a pass, so the other number stays unregistered for the next one.
  await pressControl('02 00', 'radio');
  await pressControl(t('channelSetup.connectAccount'));
  await pressControl(t('channelQr.title'));
  await pressControl(t('channelQr.create'));
  await waitForText(t('channelQr.copyLink'));
  await saveScreenshot('channel-qr-code');
  await pressControl(t('common.back'));
  await pressControl(t('templates.title'));
  await saveScreenshot('templates-empty');
  await pressControl(t('common.back'));
  await pressControl(t('common.back'));

  await pressControl(t('inbox.tabs.unassigned'), 'tab');
  await saveScreenshot('inbox-unassigned-empty');
  await pressControl(t('startConversation.title'));
  await fillField(t('startConversation.orPhone'), '0555 111 22 44');
  await pressControl(t('templatePicker.title'));
  await saveScreenshot('template-picker-empty');
}

export async function captureChannelSettings({ page, t, backend, signIn, pressControl, saveScreenshot }) {
  async function captureSetting(title, screenName) {
    await pressControl(title);
    await saveScreenshot(screenName);
    await pressControl(t('common.back'));
  }
  const workspaceRef = getWorkspaceRef(backend.services.firestore, backend.demoData.workspaceId);
  await setChannelStatus(workspaceRef, 'instagram', { status: 'error', errorReason: 'channel-unauthorized' });
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await pressControl(matchStart(t('channelSetup.title')));
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshot('channels');

  await pressControl('@kumsal.store');
  await saveScreenshot('channel-error');
  await setChannelStatus(workspaceRef, 'instagram', { status: 'connected', errorReason: null });
  await captureSetting(t('channelSettings.commentFilter'), 'channel-comment-filter');
  await captureSetting(t('channelSettings.messages'), 'channel-messages');
  await captureSetting(t('channelSettings.ai'), 'channel-ai');
  await captureSetting('@kumsal.store', 'channel-details');
  await pressControl(t('common.back'));
  await pressControl(t('channelTypes.livechat'));
  await captureSetting(t('chatWidget.summary'), 'channel-widget');
  await pressControl(t('common.back'));

  await pressControl('+90 212');
  await saveScreenshot('channel');
  await pressControl(t('workingHours.title'));
  await pressControl(t('workingHours.alwaysOpen'), 'switch');
  await saveScreenshot('channel-working-hours');
}

export async function captureTemplateEditor({ page, t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('templates.title'));
  await pressControl(t('templates.sync'));
  await waitForText(t('templates.synced'));
  await saveScreenshot('templates');
  await pressControl('Welcome coupon');
  await pressControl('Türkçe');
  await saveScreenshot('template-rejected');
  await pressControl(t('common.back'));

  await pressControl('Order shipped');
  await pressControl(t('common.edit'));
  await saveScreenshot('template-editor');
  await pressControl(t('templateEditor.addButton'));
  await pressControl(t('templateEditor.buttonTypes.phone'));
  await fillField(t('templateEditor.buttonText'), 'Call us');
  await pressControl(t('templateEditor.addButton'));
  await saveScreenshot('template-button-limit');
  await pressControl(t('common.back'));
  await pressControl(t('leaveForm.confirm'));
  await pressControl(t('common.back'));

  await pressControl(t('templates.new'));
  await pressControl(t('templateCategories.authentication'), 'radio');
  await saveScreenshot('template-verification-code');
  await pressControl(t('templateCategories.marketing'), 'radio');
  await pressControl(t('templateEditor.carousel'), 'tab');
  await fillField(t('templateEditor.body'), 'Our new towels are here.');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page
      .getByRole('button', { name: t('templateEditor.sampleFile') })
      .first()
      .click(),
  ]);
  await fileChooser.setFiles({
    name: 'indigo.png',
    mimeType: 'image/png',
    buffer: SAMPLE_MEDIA['sample-image']().bytes,
  });
  await waitForText(/indigo\./);
  await saveScreenshot('template-carousel');
}
