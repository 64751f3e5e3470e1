import { generateTotpCode } from '../../seed/generateTotpCode.js';

export async function captureSignIn({ t, pressControl, fillField, submitPassword, waitForText, saveScreenshot }) {
  await fillField(t('auth.email'), 'deniz@kumsal.example');
  await fillField(t('auth.password'), 'not the password');
  await saveScreenshot('sign-in');
  await pressControl(t('auth.continue'));
  await waitForText(t('errors.wrong-credentials'));
  await saveScreenshot('sign-in-error');

  await pressControl(t('auth.forgotPassword'));
  await saveScreenshot('password-reset');
  await pressControl(t('auth.sendResetLink'));
  await waitForText(t('auth.resetSentTitle'));
  await saveScreenshot('password-reset-sent');
  await pressControl(t('auth.backToSignIn'));

  await submitPassword('guest');
  await waitForText(t('auth.noWorkspaceTitle'));
  await saveScreenshot('no-workspace');
}

export async function captureSecondFactor({ t, pressControl, fillField, submitPassword, waitForText, saveScreenshot }) {
  const { totpSecret } = await submitPassword('deniz');
  await fillField(t('auth.totpCode'), '481');
  await saveScreenshot('totp');
  await fillField(t('auth.totpCode'), generateTotpCode(totpSecret, 0));
  await waitForText(t('errors.invalid-code'));
  await saveScreenshot('totp-error');
  await pressControl(t('auth.useRecoveryCode'));
  await saveScreenshot('recovery-code');
}

export async function captureEnrolment({
  page,
  t,
  pressControl,
  fillField,
  submitPassword,
  waitForText,
  saveScreenshot,
}) {
  await submitPassword('lena');
  const setupKey = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).textContent();
  await saveScreenshot('enrolment');
  await fillField(t('auth.totpCode'), generateTotpCode(setupKey.replaceAll(' ', '')));
  await waitForText(t('auth.saveCodesTitle'));
  await saveScreenshot('save-recovery-codes');
  await pressControl(t('auth.codesSaved'));
  await waitForText(t('inbox.emptyMineMessage'));
  await saveScreenshot('inbox-new-agent');
}
