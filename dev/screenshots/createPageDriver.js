import path from 'node:path';

import { getMfaCredentialRef, getWorkspaceRef } from '../../functions/src/database/references.js';
import { PROJECT_ROOT } from '../scripts/commands.js';
import { generateTotpCode } from '../seed/generateTotpCode.js';
import { matchWhole } from './labelPatterns.js';
import { STACK_ROUTES_BY_SCREENSHOT } from './routeScreenshots.js';
import { waitUntilSettled } from './waitUntilSettled.js';

/** Returns what a scenario uses to operate the preview and save its screenshots. */
export function createPageDriver({ page, language, t, backend, variants }) {
  const findControl = (name, role = 'button') => page.getByRole(role, { name }).filter({ visible: true }).last();
  const fillField = (label, text) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

  async function pressControl(name, role) {
    await findControl(name, role).click();
    // Playwright would scroll a sheet that is still opening into view, which displaces it.
    await waitUntilSettled(page);
  }

  async function submitPassword(userId) {
    const account = backend.demoData.accounts.find((candidate) => candidate.userId === userId);
    await fillField(t('auth.email'), account.email);
    await fillField(t('auth.password'), account.password);
    await pressControl(t('auth.continue'));
    return account;
  }

  async function signIn(userId, { shouldWaitForData = true } = {}) {
    const { workspaceId, totpSecret } = await submitPassword(userId);
    // Scenarios sign in more often than once per code.
    await getMfaCredentialRef(getWorkspaceRef(backend.services.firestore, workspaceId), userId).update({
      lastUsedTimeStep: 0,
    });
    await fillField(t('auth.totpCode'), generateTotpCode(totpSecret));
    await findControl(t('inbox.tabs.mine'), 'tab').waitFor();
    if (shouldWaitForData) {
      await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    }
  }

  // React Navigation sets the page title to the name of a stack's route.
  async function assertRoute(screenName) {
    const expectedRouteName = STACK_ROUTES_BY_SCREENSHOT[screenName];
    const routeName = await page.title();
    if (expectedRouteName && routeName !== expectedRouteName) {
      throw new Error(`Screenshot ${screenName} shows route ${routeName}; expected ${expectedRouteName}`);
    }
  }

  async function saveScreenshot(screenName) {
    await waitUntilSettled(page);
    if (!screenName.endsWith('-loading')) {
      await findControl(matchWhole(t('common.loading')), 'progressbar').waitFor({ state: 'hidden' });
    }
    await assertRoute(screenName);
    for (const [index, { name }] of variants.entries()) {
      await page.screenshot({ path: path.join(PROJECT_ROOT, 'screenshots', name, `${screenName}.png`) });
      if (variants.length > 1) {
        await page.emulateMedia({ colorScheme: variants[(index + 1) % variants.length].colorScheme });
        await waitUntilSettled(page);
      }
    }
  }

  return {
    page,
    language,
    t,
    backend,
    findControl,
    pressControl,
    fillField,
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    submitPassword,
    signIn,
    saveScreenshot,
  };
}
