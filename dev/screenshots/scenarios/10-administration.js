import { matchWhole } from '../labelPatterns.js';

export async function captureUsersAndTeams({ t, signIn, pressControl, fillField, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('workspaceSettings.title'));
  await saveScreenshot('workspace-settings');
  await pressControl(t('timeZone.label'));
  await saveScreenshot('time-zone-picker');
  await pressControl('Istanbul', 'radio');
  await pressControl(t('common.back'));

  await pressControl(t('people.title'));
  await saveScreenshot('people');
  await fillField(t('people.search'), 'zeppelin');
  await saveScreenshot('people-no-results');
  await pressControl(t('people.tabs.teams'), 'tab');
  await saveScreenshot('teams');
  await pressControl('Customer care');
  await saveScreenshot('team');
  await pressControl(t('common.back'));
  await pressControl(t('people.tabs.users'), 'tab');
  await pressControl('Omar Haddad');
  await saveScreenshot('user');
  await pressControl(t('user.deactivate'));
  await waitForText(t('user.successor'));
  await saveScreenshot('user-deactivate');
}

export async function captureInvitation({
  page,
  t,
  backend,
  signIn,
  pressControl,
  fillField,
  waitForText,
  saveScreenshot,
}) {
  await signIn('mira');
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('people.title'));
  await pressControl(t('people.tabs.invitations'), 'tab');
  await saveScreenshot('invitations-empty');
  await pressControl(t('invite.title'));
  await fillField(t('invite.emails'), 'ece@atolye.example, omar@kumsal.example');
  await saveScreenshot('invite');
  await pressControl(t('invite.send'));
  await waitForText(t('invite.outcomes.has-account'));
  await saveScreenshot('invite-results');
  await pressControl(t('invite.viewInvitations'));
  await pressControl('ece@atolye.example');
  await saveScreenshot('invitations');

  await page.evaluate('localStorage.removeItem("session")');
  await page.reload();
  await pressControl(t('invitation.open'));
  await fillField(
    t('invitation.code'),
    backend.fakeSmtp
      .getMails()
      .at(-1)
      .text.match(/invitation\/(\S+)/)[1],
  );
  await saveScreenshot('invitation-code');
  await pressControl(t('auth.continue'));
  await fillField(t('invitation.name'), 'Ece Kaya');
  await saveScreenshot('accept-invitation');
}

export async function captureWithMfaReset({
  page,
  t,
  signIn,
  submitPassword,
  pressControl,
  waitForText,
  saveScreenshot,
}) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await pressControl(t('people.title'));
  await pressControl('Lena Fischer');
  await pressControl(t('user.resetMfa'));
  await pressControl(matchWhole(t('user.resetMfaConfirm')));
  await waitForText(t('invite.copyCode'));
  await saveScreenshot('user-reset-code');

  await page.evaluate('localStorage.removeItem("session")');
  await page.reload();
  await submitPassword('lena');
  await waitForText(t('resetCode.title'));
  await saveScreenshot('reset-code');
}
