import { matchWhole } from '../labelPatterns.js';

// The preview server has no page at the path that navigation leaves in the address bar.
function restartApp(page) {
  return page.goto(new URL(page.url()).origin);
}

async function enterDigits({ findControl }, digits) {
  for (const digit of digits) {
    await findControl(matchWhole(digit)).click();
  }
}

async function openCalls({ t, signIn, pressControl, waitForText }) {
  await signIn('deniz');
  await pressControl(t('calls.title'), 'tab');
  await waitForText(new RegExp(`· ${t('calls.registration.registered')}$`));
}

async function saveWrapUp({ page, t, pressControl }, outcomeLabel) {
  await pressControl(outcomeLabel, 'radio');
  await pressControl(t('common.save'));
  await page.getByText(t('wrapUp.title')).waitFor({ state: 'detached' });
  // A wrap-up that is still in the outbox when the page closes would show as pending in every later scenario.
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes('outbox')));
}

export async function captureCallHistory(driver) {
  const { t, pressControl, saveScreenshot } = driver;
  await openCalls(driver);
  await saveScreenshot('calls');
  await pressControl(/^Jonas Weber,/);
  await saveScreenshot('call-detail');
  await pressControl(t('common.edit'));
  await saveScreenshot('call-outcome');
  await pressControl(matchWhole(t('common.back')));
  await pressControl(matchWhole(t('calls.openContact')));
  await saveScreenshot('contact-calls');
}

export async function captureDialpad(driver) {
  const { t, pressControl, findControl, saveScreenshot } = driver;
  await openCalls(driver);
  await pressControl(t('dialpad.title'));
  await enterDigits(driver, '0532741');
  await saveScreenshot('dialpad');
  await findControl(t('dialpad.deleteDigit')).click({ delay: 800 });
  await enterDigits(driver, '486');
  await pressControl(matchWhole(t('calls.call')));
  await pressControl(t('common.save'));
  await saveScreenshot('wrap-up-blocked');
  await saveWrapUp(driver, 'No answer');
}

export async function captureIncomingCall(driver) {
  const { page, t, backend, pressControl, findControl, fillField, waitForText, saveScreenshot } = driver;
  await openCalls(driver);
  await backend.fakePbx.ringExtension({ extension: '104', from: '004915123456789' });
  await findControl(matchWhole(t('calls.answer'))).waitFor();
  await saveScreenshot('call-incoming');
  await pressControl(matchWhole(t('calls.answer')));
  await pressControl(t('calls.mute'), 'switch');
  await saveScreenshot('call-connected');
  await pressControl(t('calls.keypad'));
  await enterDigits(driver, '12');
  await saveScreenshot('call-keypad');
  await pressControl(t('calls.minimize'));
  await saveScreenshot('call-minimized');

  await restartApp(page);
  await waitForText(t('wrapUp.pending'));
  await pressControl(t('calls.title'), 'tab');
  await saveScreenshot('wrap-up-pending');
  await pressControl(matchWhole(t('wrapUp.finish')));
  await pressControl('Follow-up', 'radio');
  await fillField(t('wrapUp.noteField'), 'Wants the invoice by Friday.');
  await saveScreenshot('wrap-up');
  await saveWrapUp(driver, 'Follow-up');
}

export async function captureCallTransfer(driver) {
  const { t, backend, pressControl, fillField, waitForText, saveScreenshot } = driver;
  const pressTransfer = () => pressControl(matchWhole(t('callTransfer.action')));
  await openCalls(driver);
  await backend.fakePbx.ringExtension({ extension: '104', from: '004915123456789' });
  await pressControl(matchWhole(t('calls.answer')));
  await pressTransfer();
  await fillField(t('callTransfer.search'), '486');
  await pressTransfer();
  await waitForText(t('errors.call-transfer-busy'));
  await saveScreenshot('call-transfer-busy');
  await pressTransfer();
  await pressControl(/Kerem Aydın/, 'radio');
  await saveScreenshot('call-transfer');
  await pressTransfer();
  await waitForText(t('callTransfer.done'));
  await saveScreenshot('call-transferred');
  await saveWrapUp(driver, 'Follow-up');
}

export async function capturePhoneSystem({ page, t, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('phoneSystem.title'));
  await waitForText(t('phoneSystem.extensions'));
  await saveScreenshot('phone-system');
  await pressControl('pbx.kumsal.example');
  await saveScreenshot('phone-system-connection');
  await pressControl(matchWhole(t('common.back')));
  await pressControl('Kerem Aydın');
  await saveScreenshot('phone-system-extension');

  await restartApp(page);
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('outcomeCodes.title'));
  await saveScreenshot('outcome-codes');
  await pressControl(/^Sale/);
  await saveScreenshot('outcome-code-form');
}
