import { matchWhole } from '../labelPatterns.js';

export async function captureAgentDay({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('kerem');
  await pressControl(t('inbox.tabs.unassigned'), 'tab');
  await pressControl(t('common.labelledValue', { label: t('conversation.takeOver'), value: 'İpek Işık' }));
  await fillField(t('thread.messageInput'), 'Merhaba! Hemen bakıyorum.');
  await pressControl(matchWhole(t('thread.send')));
  await saveScreenshot('conversation-taken-over');
  await pressControl(t('close.title'));
  await fillField(t('close.tagLabel'), 'Product question');
  await pressControl(matchWhole(t('close.confirm')));
  await pressControl(t('inbox.tabs.mine'), 'tab');
  await pressControl(t('common.labelledValue', { label: t('inbox.status'), value: t('inbox.statuses.open') }));
  await pressControl(matchWhole(t('inbox.statuses.closed')), 'radio');
  await saveScreenshot('inbox-closed');
  await pressControl('İpek Işık');
  await saveScreenshot('conversation-closed');
  await pressControl(matchWhole(t('common.back')));

  await pressControl(t('calls.title'), 'tab');
  await pressControl(t('calls.missedTab'), 'tab');
  await saveScreenshot('calls-missed');
  await pressControl(t('more.title'), 'tab');
  await saveScreenshot('more-agent');
  await pressControl(t('teamChat.title'));
  await pressControl(t('teamChat.new'));
  await pressControl('Lena Fischer');
  await waitForText(t('thread.emptyMessage'));
  await saveScreenshot('team-thread-empty');
}

export async function captureSupervisorDay({ t, signIn, findControl, pressControl, waitForText, saveScreenshot }) {
  await signIn('selin');
  await pressControl(t('more.title'), 'tab');
  await saveScreenshot('more-supervisor');
  await pressControl(t('teamOverview.title'));
  await pressControl(t('teamOverview.transferAllFrom', { name: 'Omar Haddad' }));
  await pressControl('Kerem Aydın', 'radio');
  await saveScreenshot('team-transfer-all');
  await pressControl(t('transfer.confirmTo', { name: 'Kerem Aydın' }));
  await waitForText(t('transfer.done', { name: 'Kerem Aydın' }));
  await pressControl(matchWhole(t('common.back')));

  await pressControl(t('contacts.title'), 'tab');
  await pressControl('Dilnoza Karimova');
  await pressControl(matchWhole(t('contacts.message')));
  await pressControl(t('conversation.assignToMe'));
  await findControl(t('savedReplies.title')).waitFor();
  await saveScreenshot('conversation-reassigned');
  await pressControl(t('savedReplies.title'));
  await saveScreenshot('saved-reply-picker');
}
