import { SAMPLE_MEDIA } from '../../seed/media/sampleMedia.js';
import { matchWhole } from '../labelPatterns.js';

// The browser has no microphone, so a tone stands in for it.
const FAKE_MICROPHONE_SCRIPT = `navigator.mediaDevices.getUserMedia = async () => {
  const context = new AudioContext();
  const oscillator = context.createOscillator();
  oscillator.start();
  return oscillator.connect(context.createMediaStreamDestination()).stream;
}; undefined`;

async function chooseSamples({ page, pressControl }, controlName, mediaIds) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(controlName)]);
  await chooser.setFiles(
    mediaIds.map((id) => ({ name: 'towel.png', mimeType: 'image/png', buffer: SAMPLE_MEDIA[id]().bytes })),
  );
}

export async function captureReceivedMedia({ page, t, signIn, pressControl, saveScreenshot }) {
  const waitForImage = () => page.locator('img[src^="blob:"]').last().waitFor();
  await signIn('deniz');
  await pressControl('Tomás Ferreira');
  await waitForImage();
  await saveScreenshot('conversation-files');
  await pressControl(t('common.back'));
  await pressControl('Nora Lindqvist');
  await waitForImage();
  await pressControl(t('attachments.play'));
  await saveScreenshot('conversation-media');
  await pressControl(matchWhole(t('messageTypes.image')));
  await saveScreenshot('conversation-viewer');
}

export async function captureComposer(driver) {
  const { page, t, signIn, findControl, pressControl, fillField, saveScreenshot } = driver;
  await signIn('deniz');
  await pressControl('Dilnoza Karimova');
  await pressControl(t('internalNotes.add'));
  await fillField(t('internalNotes.title'), 'Is the large one back? @');
  await saveScreenshot('conversation-note');
  await pressControl(t('internalNotes.close'));

  await page.context().grantPermissions(['microphone']);
  await page.evaluate(FAKE_MICROPHONE_SCRIPT);
  await pressControl(t('voiceNotes.record'));
  await findControl(t('voiceNotes.stop')).waitFor();
  await saveScreenshot('conversation-recording');
  await pressControl(t('voiceNotes.stop'));
  await saveScreenshot('conversation-recording-review');
  await pressControl(t('voiceNotes.discard'));

  await findControl('', 'article').click({ delay: 700 });
  await saveScreenshot('conversation-message-menu');
  await pressControl(matchWhole(t('thread.reply')));
  await pressControl(t('attachments.attach'));
  await saveScreenshot('conversation-attach');
  await chooseSamples(driver, t('attachments.sources.gallery'), ['sample-image', 'sample-image-coral']);
  await findControl(t('attachments.remove', { name: 'towel.jpg' })).waitFor();
  await fillField(t('thread.messageInput'), 'Yes, in two colours');
  await saveScreenshot('conversation-draft-files');
  await page.context().setOffline(true);
  await pressControl(t('thread.send'));
  await saveScreenshot('conversation-upload-queued');
}

export async function captureTemplates(driver) {
  const { page, t, signIn, pressControl, waitForText, saveScreenshot } = driver;
  async function fillValues(values) {
    for (const [index, value] of values.entries()) {
      await page.getByRole('textbox').nth(index).fill(value);
    }
  }

  await signIn('deniz');
  await pressControl(t('startConversation.title'));
  await fillValues(['0555 111 22 44']);
  await saveScreenshot('start-conversation');
  await pressControl(t('templatePicker.title'));
  await waitForText('Order shipped');
  await saveScreenshot('template-picker');

  await pressControl('Spring collection');
  await fillValues(['Ece', '€24', '€26']);
  await pressControl('555 111 22 44');
  await saveScreenshot('template-values-missing');
  for (const mediaId of ['sample-image-coral', 'sample-image']) {
    await chooseSamples(driver, t('templatePicker.chooseFile'), [mediaId]);
    await saveScreenshot('template-values-carousel');
  }
  await pressControl('555 111 22 44');
  await waitForText(t('events.startedByYou'));

  await pressControl(t('templatePicker.title'));
  await pressControl('Order shipped');
  await fillValues(['58190', 'Ece', 'Monday', 'TR58190']);
  await saveScreenshot('template-values');
  await pressControl('555 111 22 44');
  await saveScreenshot('conversation-templates');
}
