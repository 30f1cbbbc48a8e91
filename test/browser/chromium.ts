import type {LaunchOptions} from '@playwright/test';
import which from 'which';

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  locale: 'en-US',
};

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(path => path !== null);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM to its executable.');
  }
  return {executablePath, args: ['--disable-quic']};
}
