import { gzipSync } from 'node:zlib';

import { createEmulatorServices } from '../../dev/backend/createEmulatorServices.js';
import { getBasePort, getUrls } from '../../dev/environment.js';
import { launchChromium } from '../../dev/screenshots/launchChromium.js';
import { addTestChannel } from '../support/addTestChannel.js';
import { createTestWorkspace } from '../support/createTestWorkspace.js';
import { WAIT_TIMEOUT_MS, waitUntil } from '../support/waitUntil.js';

const MARKUP = '<img src=x onerror="document.title=1">';
const { consoleUrl } = getUrls(getBasePort());
const services = createEmulatorServices({ basePort: getBasePort() });
let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(async () => {
  page = await browser.newPage();
  page.setDefaultTimeout(WAIT_TIMEOUT_MS);
});

afterEach(() => page.close());

afterAll(() => Promise.all([browser.close(), services.firestore.terminate()]));

async function openChat(workspaceFields) {
  const workspace = await createTestWorkspace(services, workspaceFields);
  const fixture = await addTestChannel(workspace, { type: 'livechat', allowedOrigins: [consoleUrl] });
  await page.goto(`${consoleUrl}/shop?site=${fixture.channel.externalAccountId}`);
  await page.getByRole('button', { name: 'Open chat' }).click();
  return fixture;
}

async function submitText(text) {
  await page.getByLabel('Write a message').fill(text);
  await page.keyboard.press('Enter');
}

// Only a message that the server has stored shows its time.
async function readStoredTexts(expectedCount) {
  await page
    .locator('time')
    .nth(expectedCount - 1)
    .waitFor();
  return [...(await page.getByRole('log').locator('p').allTextContents())];
}

test('a visitor writes and reads the reply', async () => {
  const { sendReply, listThread } = await openChat();
  await submitText('Kargom nerede?');
  await readStoredTexts(1);

  await sendReply();

  expect(await readStoredTexts(2)).toEqual(['Kargom nerede?', 'On its way']);
  await waitUntil(async () => (await listThread())[1].deliveryStatus === 'read');
});

test('the chat survives a reload', async () => {
  await openChat();
  await submitText('Hello');
  await readStoredTexts(1);

  await page.reload();
  await page.getByRole('button', { name: 'Open chat' }).click();

  expect(await readStoredTexts(1)).toEqual(['Hello']);
});

describe('two days after the last message', () => {
  async function reloadAfterTwoDays() {
    const fixture = await openChat();
    await submitText('Hello');
    await readStoredTexts(1);
    await page.keyboard.press('Escape');
    await fixture.sendReply();
    await page.clock.setFixedTime(Date.now() + 2 * 24 * 60 * 60 * 1000);
    await page.addInitScript(() => {
      const sendRequest = globalThis.fetch;
      globalThis.pollCount = 0;
      globalThis.fetch = (url, options) => {
        globalThis.pollCount += String(url).endsWith('/updates') ? 1 : 0;
        return sendRequest(url, options);
      };
    });
    await page.reload();
    await page.getByRole('button', { name: 'Open chat' }).getByText('1').waitFor();
    return fixture;
  }

  test('a closed chat loads its unread count and stops polling', async () => {
    await reloadAfterTwoDays();

    expect(await page.evaluate(() => globalThis.pollCount)).toBe(1);
  });

  test('an opened chat receives replies again', async () => {
    const { sendReply } = await reloadAfterTwoDays();
    await page.getByRole('button', { name: 'Open chat' }).click();

    await sendReply();

    expect(await readStoredTexts(3)).toEqual(['Hello', 'On its way', 'On its way']);
  });
});

test('a file reaches the conversation', async () => {
  const { listThread } = await openChat();

  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'Fiş.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') });
  await readStoredTexts(1);

  expect(await listThread()).toMatchObject([{ attachments: [{ name: 'Fiş.pdf', size: 4, status: 'ready' }] }]);
});

test('markup in a name, a message or a file name stays text', async () => {
  const { sendReply } = await openChat({ name: MARKUP });
  await submitText(MARKUP);
  await page.locator('[type=file]').setInputFiles({ name: MARKUP, mimeType: 'text/html', buffer: Buffer.from(MARKUP) });
  await readStoredTexts(2);

  await sendReply({ body: MARKUP });

  expect(await readStoredTexts(3)).toEqual([MARKUP, MARKUP]);
  expect(await page.locator('img').count()).toBe(0);
});

test('a message that failed offline is sent by Retry', async () => {
  await openChat();
  await page.context().setOffline(true);
  await submitText('Hello');
  await page.getByText('Not sent.').waitFor();
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Retry' }).click();

  expect(await readStoredTexts(1)).toEqual(['Hello']);
});

test('Escape closes the chat and returns the focus to its button', async () => {
  await openChat();

  await page.keyboard.press('Escape');

  expect(await page.locator('button:focus').getAttribute('aria-label')).toBe('Open chat');
});

test('the widget is under 20 KB gzipped', async () => {
  const responses = [];
  page.on('response', (response) => /serveLiveChat.*\.(js|css)$/.test(response.url()) && responses.push(response));
  await openChat();

  const files = await Promise.all(responses.map((response) => response.body()));
  const byteCount = Buffer.concat(files.map((file) => gzipSync(file))).length;

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(20000);
});
