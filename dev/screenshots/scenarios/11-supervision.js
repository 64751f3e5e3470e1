const LONG_PRESS = { delay: 700 };

export async function captureTeamOverview({ page, t, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('teamOverview.title'));
  await waitForText(t('teamOverview.longestWait'));
  await saveScreenshot('team-overview');
  await pressControl(t('teamOverview.tabs.statistics'), 'tab');
  await pressControl(t('teamOverview.periods.month'));
  await waitForText(t('teamOverview.volume'));
  await saveScreenshot('team-reports');
  await page.getByText(t('teamOverview.footnote')).scrollIntoViewIfNeeded();
  await saveScreenshot('team-reports-end');
  await pressControl(t('common.back'));

  await pressControl(t('savedReplies.title'));
  await saveScreenshot('saved-replies');
  await pressControl('/hello');
  await saveScreenshot('saved-reply-form');
}

export async function captureSelection({ t, signIn, findControl, pressControl, saveScreenshot }) {
  await signIn('deniz');
  await findControl('Elif Şahin').click(LONG_PRESS);
  await pressControl('Mateo Álvarez', 'checkbox');
  await saveScreenshot('inbox-selection');
  await pressControl(t('selection.transfer'));
  await saveScreenshot('inbox-selection-transfer');
}

export async function captureReplyTools({ t, backend, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl('Elif Şahin');
  await saveScreenshot('composer-buttons');
  await fillField(t('thread.messageInput'), '/re');
  await saveScreenshot('saved-reply-suggestions');
  await fillField(t('thread.messageInput'), '');

  backend.fakeAi.queueAnswer({ text: 'You’re welcome, Elif! I will send the tracking link as soon as it ships.' });
  await pressControl(t('attachments.attach'));
  await pressControl(t('assistant.suggest'));
  await waitForText(t('assistant.disclaimer'));
  await saveScreenshot('ai-suggestion');
  await pressControl(t('assistant.addToDraft'));

  backend.fakeAi.queueAnswer({ text: 'Rica ederim Elif! Kargoya verilir verilmez takip bağlantısını göndereceğim.' });
  await pressControl(t('assistant.translateDraft'));
  await waitForText('Rica ederim');
  await saveScreenshot('ai-translation');
}
