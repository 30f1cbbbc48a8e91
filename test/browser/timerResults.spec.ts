import {expect, test, type Page} from '@playwright/test';
import {expectAccessible, openApp, savedSolves, seedSolves} from './app';
import {padOf} from './pad';

async function typeTime(page: Page, text: string) {
  await page.getByRole('button', {name: 'Type a time'}).click();
  await page.getByRole('textbox', {name: 'Time'}).fill(text);
  await page.getByRole('button', {name: 'Save'}).click();
}

test.beforeEach(({page}) => openApp(page, {inspection: false}));

test('check 3: ao5 calculation', async ({page}) => {
  for (const text of ['10', '11.00', '12,00', '13']) {
    await typeTime(page, text);
  }
  await expect(page.getByTestId('timer-ao5')).toHaveText('–');
  await typeTime(page, '0:30.00');
  await expect(page.getByTestId('timer-ao5')).toHaveText('12.00');
  await page.reload();
  await expect(page.getByTestId('timer-ao5')).toHaveText('12.00');
  await expect(page.getByTestId('timer-ao12')).toHaveText('–');
  await expectAccessible(page);
});

test('check 4: ao5 with DNFs', async ({page}) => {
  await seedSolves(page, [10000, {penalty: 'dnf'}, 12000, 13000, 14000]);
  await expect(page.getByTestId('timer-ao5')).toHaveText('13.00');
  await page.getByRole('radio', {name: 'DNF'}).click();
  await expect(page.getByTestId('timer-ao5')).toHaveText('DNF');
  await page.reload();
  await expect(page.getByTestId('timer-ao5')).toHaveText('DNF');
  await expect(page.getByTestId('timer-display')).toHaveText('DNF(14.00)');
});

test('a double tap deletes one solve, which comes back with its penalty', async ({
  page,
}) => {
  const display = page.getByTestId('timer-display');
  await seedSolves(page, [9000, 12340]);
  await page.getByRole('radio', {name: '+2'}).click();
  await expect(display).toHaveText('14.34+');
  await page.getByRole('button', {name: 'Delete solve'}).dblclick({delay: 60});
  await expect(display).toHaveText('9.00');
  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(display).toHaveText('14.34+');
});

test('a typed time that could mean two things is asked about', async ({
  page,
}) => {
  await typeTime(page, '1234');
  await expect(page.getByRole('alert')).toHaveText(
    'Add the decimal point, as in 12.34.',
  );
  expect(await savedSolves(page)).toEqual([]);
});

test('solves that could not be written stay on screen until a retry', async ({
  page,
}) => {
  const pad = await padOf(page);
  await page.evaluate(() => localStorage.setItem('diskFull', 'yes'));
  await pad.solve();
  await pad.solve();
  const shown = await page.getByTestId('timer-display').innerText();
  await expect(page.getByText(/^Not saved yet/)).toContainText(`, ${shown}.`);

  await page.evaluate(() => localStorage.removeItem('diskFull'));
  await page.getByRole('button', {name: 'Try again'}).click();
  await expect(page.getByText(/^Not saved yet/)).toBeHidden();
  expect(await savedSolves(page)).toHaveLength(2);
  await page.reload();
  await expect(page.getByTestId('timer-display')).toHaveText(shown);
});

test('a solve that is in the average survives the app being killed', async ({
  page,
  context,
}) => {
  await seedSolves(page, [10000, 11000, 12000, 13000]);
  const pad = await padOf(page);
  await pad.start();
  await page.waitForTimeout(400);
  await pad.down();
  await page.waitForFunction(
    () =>
      document.querySelector('[data-testid=timer-ao5]')!.textContent ===
      '11.00',
  );
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByTestId('timer-ao5')).toHaveText('11.00');
});

test('the cuber can skip a scramble and go back one', async ({page}) => {
  const scramble = page.getByTestId('timer-scramble');
  const first = await scramble.innerText();
  await page.getByRole('button', {name: 'Next scramble'}).click();
  await expect(scramble).not.toHaveText(first);
  await page.getByRole('button', {name: 'Previous scramble'}).click();
  await expect(scramble).toHaveText(first);
});

test('a second tab says why it cannot open, and can once the first is closed', async ({
  page,
  context,
}) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(
    second.getByText('Turnsplit is open in another tab'),
  ).toBeVisible();
  await page.close();
  await second.getByRole('button', {name: 'Try again'}).click();
  await expect(second.getByTestId('timer-pad')).toBeVisible();
});
