import {expect, test} from '@playwright/test';
import {applyMoves, movesOf, SOLVED_CUBE} from '../../src/entities/Cube/model';
import {CFOP_SOLVE, smartCubeSolve} from '../support/cfopSolve';
import {expectAccessible, savedSolves} from './app';
import {openSolve, press} from './solveDetailPage';

test('the penalty and comment are edited, and a delete is undone', async ({
  page,
}) => {
  await openSolve(page, CFOP_SOLVE);
  await page.getByRole('radio', {name: '+2'}).click();
  await expect(page.getByTestId('solve-time')).toHaveText('14.34+');

  await press(page, 'Add a comment');
  await page.getByLabel('Your note on this solve').fill('Locked up');
  await page.evaluate(() => localStorage.setItem('diskFull', 'yes'));
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('That was not saved');
  await page.evaluate(() => localStorage.removeItem('diskFull'));
  await press(page, 'Save');
  await expect(page.getByTestId('solve-comment')).toContainText('Locked up');

  await press(page, 'Delete solve');
  await expect(page.getByTestId('timer-pad')).toBeVisible();
  expect(await savedSolves(page)).toEqual([]);
  await press(page, 'Undo');
  await expect
    .poll(() => savedSolves(page))
    .toMatchObject([{...CFOP_SOLVE, penalty: 'plus2', comment: 'Locked up'}]);
});

test('the cube jumps to a phase, steps, plays to the end and scrubs', async ({
  page,
}) => {
  await openSolve(page, CFOP_SOLVE);
  const phase = page.getByTestId('player-phase');
  const marked = page.getByTestId('marked-move');
  const picture = () => page.getByTestId('player-cube').innerHTML();
  await page.getByTestId('phase-oll').click();
  await expect(phase).toHaveText('OLL');
  const beforeOll = await picture();

  await press(page, 'Next move');
  await expect(marked).toHaveText('r');
  expect(await picture()).not.toBe(beforeOll);
  await press(page, 'Previous move');
  await expect.poll(picture).toBe(beforeOll);

  await page.getByTestId('phase-bar').getByText('PLL', {exact: true}).click();
  await press(page, 'Play');
  await expect(phase).toHaveText('Solved');
  await expect(page.getByTestId('player-clock')).toHaveText('≈12.34');

  await page.getByRole('slider').tap();
  await expect(phase).toHaveText('F2L 3');
  await expectAccessible(page);
});

test('typed splits take the place of the estimates', async ({page}) => {
  await openSolve(page, CFOP_SOLVE);
  const pll = page.getByTestId('phase-pll');
  await expect(pll).toContainText('≈3.41');

  await press(page, 'Enter splits');
  const fields = page.getByRole('textbox');
  for (const [at, time] of ['1,5', '2', '1.25', '1.75', 'x', '9'].entries()) {
    await fields.nth(at).fill(time);
  }
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter seconds, like 1.25',
    'Too long for a solve of 12.34',
  ]);
  await fields.nth(4).fill('1');
  await fields.nth(5).fill('2.84');
  await press(page, 'Save');
  await expect(pll).toContainText('16 STM · 8.00 TPS');
  await expect(page.getByTestId('phase-bar')).not.toContainText('≈');

  await press(page, 'Edit splits');
  await press(page, 'Remove my splits');
  await expect(pll).toContainText('≈3.41');
});

test('a smart-cube solve shows recognition, with the cross on the bottom', async ({
  page,
}) => {
  await openSolve(page, smartCubeSolve());
  await expect(page.getByTestId('solve-stm')).toHaveText('58');
  const pair = page.getByTestId('phase-f2l2');
  await expect(pair).toContainText("U L' U2 L U2 L' U L");
  await expect(pair).toContainText(/Recognition 0\.\d\d · Execution 1\.\d\d/);
});

test('incomplete and off-scramble solves are marked', async ({page}) => {
  await openSolve(page, {
    source: 'smartcube',
    moves: 'R@0 U@200',
    incomplete: true,
    startState: applyMoves(SOLVED_CUBE, movesOf(CFOP_SOLVE.scramble)),
  });
  await expect(page.getByTestId('solve-incomplete')).toBeVisible();
  await expect(page.getByTestId('solve-off-scramble')).toBeVisible();
});

test('the cross solver opens with the solve’s scramble', async ({page}) => {
  await openSolve(page, CFOP_SOLVE);
  await page.getByTestId('solve-cross-solver').click();
  await expect(page.getByRole('textbox')).toHaveValue(CFOP_SOLVE.scramble);
});
