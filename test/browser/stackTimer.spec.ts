import {expect, test, type Page} from '@playwright/test';
import {formatTime} from '../../src/entities/Solve/model';
import {
  expectAccessible,
  inFront,
  openApp,
  openSettings,
  openTab,
  savedSolves,
} from './app';
import {padOf} from './pad';

const source = (page: Page, name: string) => page.getByRole('radio', {name});
const status = (page: Page) => inFront(page, 'stack-timer-status');
const pads = (page: Page) => page.getByTestId('pretend-timer-pads');
const press = (page: Page, action: string) =>
  page.getByLabel(`${action} the pretend timer`).click();

async function startMat(page: Page) {
  await pads(page).hover();
  await page.mouse.down();
  await expect(pads(page)).toContainText('let go to start');
  await page.mouse.up();
  await page.waitForTimeout(1000);
}

/** Gives the time on the pretend timer's own display. */
async function stopMat(page: Page) {
  await pads(page).click();
  await expect(pads(page)).toContainText('reset it');
  return page.getByTestId('pretend-timer-time').innerText();
}

test('check 9: Microphone denied', async ({page}) => {
  await openApp(page, {inspection: false});
  await page.evaluate(() =>
    localStorage.setItem('permission.microphone', 'denied'),
  );
  await source(page, 'Stack timer').click();

  await expect(page.getByTestId('microphone-notice')).toContainText(
    'Switched to the screen. A stack timer needs microphone access',
  );
  await expect(source(page, 'Screen')).toBeChecked();
  await expect(pads(page)).toBeHidden();
  await expectAccessible(page);

  await (await padOf(page)).solve();
  await expect
    .poll(() => savedSolves(page))
    .toMatchObject([{source: 'screen'}]);
});

test('a blocked microphone works once the settings allow it', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() =>
    localStorage.setItem('permission.microphone', 'blocked'),
  );
  await source(page, 'Stack timer').click();
  await page.getByRole('button', {name: 'Open phone settings'}).click();
  await source(page, 'Stack timer').click();
  await expect(status(page)).toHaveText('Timer connected');
});

test("a stack timer's own digits are saved, once", async ({page}) => {
  await openApp(page);
  await source(page, 'Stack timer').click();
  await expect(status(page)).toHaveText('Timer connected');

  await page.getByTestId('timer-pad').click();
  await expect(status(page)).toBeHidden();
  await startMat(page);
  const shown = await stopMat(page);
  await expect(page.getByTestId('timer-display')).toHaveText(shown);

  await openTab(page, 'History');
  await expect(pads(page)).toBeHidden();
  await openTab(page, 'Timer');
  await expect(status(page)).toHaveText('Reset your timer');
  await page.waitForTimeout(500);
  await press(page, 'Reset');
  await expect(status(page)).toHaveText('Timer connected');

  const solves = await savedSolves(page);
  expect(solves).toMatchObject([{source: 'stackmat', penalty: 'none'}]);
  expect(formatTime(solves[0].timeMs)).toBe(shown);
  expect(solves[0].inspectionMs).toBeGreaterThan(500);
});

test('a run that loses its signal is no solve', async ({page}) => {
  await openApp(page, {inputSource: 'stackmat', inspection: false});
  await expect(status(page)).toHaveText('Timer connected');
  await startMat(page);
  await expect(status(page)).toBeHidden();

  await press(page, 'Unplug');
  await expect(status(page)).toHaveText('Timer not detected');
  await stopMat(page);
  await press(page, 'Plug in');
  await expect(status(page)).toHaveText('Reset your timer');
  expect(await savedSolves(page)).toEqual([]);
});

test('calibration shows the level and the time, and saves nothing', async ({
  page,
}) => {
  await openApp(page, {inputSource: 'stackmat'});
  await openSettings(page);
  await page.getByRole('button', {name: 'Devices'}).click();
  await expect(pads(page)).toBeHidden();
  await page.getByTestId('stack-timer-calibrate').click();

  await startMat(page);
  const shown = await stopMat(page);
  await expect(page.getByTestId('stack-timer-time')).toHaveText(shown);
  const level = page.getByRole('progressbar', {name: 'Signal level'});
  await expect(level).toHaveAttribute('aria-valuenow', /^[89]\d$/);

  await press(page, 'Unplug');
  await expect(status(page)).toHaveText('Timer not detected');
  await expect(level).toHaveAttribute('aria-valuenow', '0');
  await expectAccessible(page);
  expect(await savedSolves(page)).toEqual([]);
});
