import {expect, test} from '@playwright/test';
import {formatTime} from '../../src/entities/Solve/model';
import {openApp, savedSolves} from './app';
import {padOf} from './pad';

test('check 1: Inspection +2', async ({page}) => {
  const spoken: string[] = [];
  await page.exposeFunction('hear', (text: string) => spoken.push(text));
  await page.addInitScript('speechSynthesis.speak = ({text}) => hear(text)');
  await openApp(page);
  const pad = await padOf(page);
  const display = page.getByTestId('timer-display');

  const inspectedAt = await pad.tap();
  await expect(page.getByTestId('tab-History')).toBeHidden();
  await expect(page.getByTestId('timer-scramble')).toBeHidden();
  await expect(page.getByText('8 seconds')).toBeVisible();
  await expect(page.getByText('12 seconds')).toBeVisible();
  await pad.arm();
  await page.waitForTimeout(inspectedAt + 16000 - Date.now());
  expect(await display.textContent()).toBe('+2');
  await pad.up(inspectedAt + 16000);
  await page.waitForTimeout(500);
  await pad.stop();

  const [solve] = await savedSolves(page);
  expect(solve.penalty).toBe('plus2');
  expect(spoken).toEqual(['8 seconds', '12 seconds']);
  await page.reload();
  await expect(display).toHaveText(`${formatTime(solve.timeMs + 2000)}+`);
  await expect(
    page.getByText(/\+ 2\.00: inspection took 1[56]\./),
  ).toBeVisible();
});

test('check 2: Inspection DNF', async ({page}) => {
  await openApp(page);
  const pad = await padOf(page);
  const display = page.getByTestId('timer-display');

  await pad.tap();
  await expect(display).toHaveText('DNF', {timeout: 25000});
  expect(await savedSolves(page)).toMatchObject([{timeMs: 0, penalty: 'dnf'}]);

  await pad.solve();
  expect(await savedSolves(page)).toMatchObject([{penalty: 'dnf'}]);
  await page.reload();
  await expect(display).toHaveText(/^DNF\(\d\.\d\d\)$/);
  await expect(page.getByText('DNF: inspection reached 17 s.')).toBeVisible();
});

test('a cancelled inspection saves nothing and keeps the scramble', async ({
  page,
}) => {
  await openApp(page);
  const scramble = await page.getByTestId('timer-scramble').innerText();
  await (await padOf(page)).tap();
  await page.getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByTestId('timer-scramble')).toBeVisible();
  expect(await savedSolves(page)).toEqual([]);
  await page.reload();
  await expect(page.getByTestId('timer-scramble')).toHaveText(scramble);
});

test('a screen reader runs a whole attempt with three activations', async ({
  page,
}) => {
  await openApp(page);
  for (const name of [
    /Begin an attempt/,
    /Start the solve/,
    /Stop the timer/,
  ]) {
    await page.getByRole('button', {name}).dispatchEvent('click');
    await page.waitForTimeout(350);
  }
  expect(await savedSolves(page)).toMatchObject([
    {penalty: 'none', inspectionMs: expect.any(Number)},
  ]);
});
