import {defineConfig} from '@playwright/test';
import {chromiumOptions, PHONE} from './test/browser/chromium';

const port = Number(process.env.TEST_PORT ?? 8091);

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120000,
  expect: {timeout: 15000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20000,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: `sirv build/web --quiet --port ${port}`,
    env: {PORT: String(port)},
    port,
  },
});
