import { matchStart } from '../labelPatterns.js';

export async function captureConversation({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl('Elif Şahin');
  await waitForText('Wonderful, thank you');
  await saveScreenshot('conversation');

  await pressControl(t('common.moreOptions'));
  await saveScreenshot('conversation-menu');
  await pressControl(t('transfer.title'));
  await pressControl('Kerem Aydın', 'radio');
  await fillField(t('transfer.noteLabel'), 'Needs delivery by Thursday.');
  await saveScreenshot('conversation-transfer');
  await pressControl(t('transfer.teams'), 'tab');
  await saveScreenshot('conversation-transfer-team');
}

export async function captureConversationStates({ t, signIn, pressControl, saveScreenshot }) {
  async function captureThread(contactName, screenName) {
    await pressControl(contactName);
    await saveScreenshot(screenName);
    await pressControl(t('common.back'));
  }

  await signIn('deniz');
  await captureThread('Mateo Álvarez', 'conversation-message-kinds');
  await captureThread('Ирина Соколова', 'conversation-failed');
  await captureThread('Burak Öztürk', 'conversation-window-closed');
  await pressControl(matchStart(t('inbox.tabs.all')), 'tab');
  await captureThread('Murat Şahinoğlu', 'conversation-unassigned-group');
  await pressControl('Oʻktam Yusupov');
  await saveScreenshot('conversation-assigned-to-teammate');
  await pressControl(t('close.title'));
  await saveScreenshot('conversation-close');
}
