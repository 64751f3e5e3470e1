import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is required, but "chromium" is not on PATH.');
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-background-networking', '--disable-quic'],
    handleSIGINT: false,
  });
}
