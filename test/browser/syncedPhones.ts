import {test as base, expect, type Page} from '@playwright/test';
import {startRealServer, type RealServer} from '../sync/realServer';
import {inFront, query} from './app';

interface Fixtures {
  /** A browser profile of its own, pointed at the server. */
  newPhone(): Promise<Page>;
}

export const test = base.extend<Fixtures, {server: RealServer}>({
  server: [
    async ({}, provide) => {
      const server = await startRealServer({verifyReceipt: async () => true});
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],
  async newPhone({browser, server}, provide) {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      await page.addInitScript(
        url => localStorage.setItem('apiUrl', url),
        server.url,
      );
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },
});

/** From the Sign in screen, as far as the code's field. */
export async function askForCode(page: Page, email: string) {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-send').click();
  await expect(page.getByTestId('sign-in-code')).toBeVisible();
}

export async function signIn(page: Page, server: RealServer, email: string) {
  await askForCode(page, email);
  await page.getByTestId('sign-in-code').fill(server.codeFor(email));
}

export const expectTimer = (page: Page) =>
  expect(inFront(page, 'timer-pad')).toBeVisible();

/** A new install that signs in from Onboarding. */
export async function openSignedIn(
  page: Page,
  server: RealServer,
  email: string,
) {
  await page.goto('/');
  await page.getByTestId('onboarding-sign-in').click();
  await signIn(page, server, email);
  await expectTimer(page);
  await expect
    .poll(() =>
      query(page, "SELECT 1 FROM localValues WHERE value ->> 'finishedAt'"),
    )
    .toHaveLength(1);
  return page;
}

export async function confirm(page: Page, testId: string) {
  await page.getByTestId(testId).click();
  await page.getByTestId(`${testId}-confirm`).click();
}
