import {expect, test} from '@playwright/test';
import {openApp, openSettings, query} from './app';
import {padOf} from './pad';

test.describe('on a Portuguese phone', () => {
  test.use({locale: 'pt-BR'});

  test('Onboarding starts in Portuguese and offers the others', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(page.getByTestId('onboarding-continue')).toHaveText(
      'Continuar sem conta',
    );
    await page.getByRole('radio', {name: 'Español'}).click();
    await expect(page.getByTestId('onboarding-continue')).toHaveText(
      'Continuar sin cuenta',
    );
  });
});

test('timer settings apply and survive a restart', async ({page}) => {
  await openApp(page);
  await openSettings(page);
  await page.getByRole('switch', {name: 'Inspection'}).click();
  await page.getByText('Hide the time while solving').click();
  await page.getByRole('button', {name: 'Shorter hold'}).click();
  await expect(page.getByText('0.25')).toBeVisible();
  expect(await query(page, 'SELECT * FROM settings')).toHaveLength(3);

  await page.reload();
  await (await padOf(page)).start();
  await expect(page.getByTestId('timer-display')).toHaveText('•••');
});

test('a cancelled purchase changes nothing, and a paid one lasts', async ({
  page,
}) => {
  await openApp(page);
  await openSettings(page);
  page.once('dialog', sheet => sheet.dismiss());
  await page.getByTestId('buy-premium').click();
  await page.getByRole('button', {name: 'Restore purchases'}).click();
  await expect(
    page.getByText('The store has no purchase to restore.'),
  ).toBeVisible();

  page.once('dialog', sheet => sheet.accept());
  await page.getByTestId('buy-premium').click();
  await expect(page.getByText('You have Premium.')).toBeVisible();
  await page.reload();
  await openSettings(page);
  await expect(page.getByText('You have Premium.')).toBeVisible();
});

test('a reminder that may not be shown says so', async ({page}) => {
  await page.addInitScript(
    "Notification.requestPermission = async () => 'denied'",
  );
  await openApp(page);
  await openSettings(page);
  await page.getByRole('switch', {name: 'Remind me every day'}).click();
  await page.getByLabel('Time of day').fill('07:45');
  await expect(
    page.getByText(/^Allow Turnsplit to send notifications/),
  ).toBeVisible();
  expect(await query(page, 'SELECT value FROM settings')).toEqual([
    {value: '"07:45"'},
  ]);
});
