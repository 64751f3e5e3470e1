export async function captureMore({ t, signIn, pressControl, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('more.title'), 'tab');
  await saveScreenshot('more');
  await pressControl(t('settings.signOut'));
  await saveScreenshot('sign-out');
}
