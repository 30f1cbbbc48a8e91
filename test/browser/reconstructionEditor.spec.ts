import {expect, test} from '@playwright/test';
import {CFOP_SOLVE, smartCubeSolve} from '../support/cfopSolve';
import {expectAccessible, goBack, openApp, query, seedSolves} from './app';
import {padOf} from './pad';
import {openSolve, press, pressKeys} from './solveDetailPage';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

test('a solve is timed and reconstructed, and has its phases after a reload', async ({
  page,
}) => {
  await openApp(page, {inspection: false});
  // Away from the Timer, so that it does not save its own stock over this one.
  await page.getByTestId('tab-History').click();
  const stock = JSON.stringify({previous: null, queue: [CFOP_SOLVE.scramble]});
  await query(
    page,
    `REPLACE INTO localValues (name, value)
     VALUES ('scrambles', '${stock.replaceAll("'", "''")}')`,
  );
  await page.reload();
  await expect(page.getByTestId('timer-scramble')).toHaveText(
    CFOP_SOLVE.scramble,
  );
  await (await padOf(page)).solve();

  await page.getByTestId('timer-last').click();
  await press(page, 'Enter moves');
  await pressKeys(page, 'z double D R prime F D double L double B newLine');
  await expect(page.getByTestId('editor-count')).toHaveText('6 STM');
  await expect(page.getByTestId('editor-status')).toHaveText('Cross: White');
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    CFOP_SOLVE.moves.replace(/.*\n/, '').replaceAll("'", '’'),
  );
  await press(page, 'Paste');
  await expect(page.getByTestId('editor-status')).toContainText('Solved');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByTestId('solve-stm')).toHaveText('58');

  await page.reload();
  await page.getByTestId('timer-last').click();
  await expect(page.getByTestId(/^phase-(?!bar)/)).toHaveText([
    /^CrossWhite.*z2 D R' F D2 L2 B6 STM/,
    /^F2L 1Green-Orange.*8 STM/,
    /^F2L 2Green-Red.*8 STM/,
    /^F2L 3Blue-Orange.*8 STM/,
    /^F2L 4Blue-Red.*4 STM/,
    /^OLLCase 7.*8 STM/,
    /^PLLT perm.*16 STM/,
  ]);
});

test('shared text, pasted back, gives the same phases and times', async ({
  page,
}) => {
  const solve = smartCubeSolve();
  await openSolve(page, solve);
  await press(page, 'Share reconstruction');
  const rows = page.getByTestId(/^phase-/);
  const shown = await rows.allTextContents();

  await goBack(page);
  await seedSolves(page, [
    {...solve, source: 'screen', moves: null, penalty: 'plus2'},
  ]);
  await expect(page.getByRole('radio', {name: '+2'})).toBeChecked();
  await page.getByTestId('timer-last').click();
  await press(page, 'Enter moves');
  await press(page, 'Paste');
  await expect(page.getByTestId('editor-status')).toContainText('Solved');
  await press(page, 'Save');
  await expect(rows).toHaveText(shown);
});

test('the keypad and a keyboard both type at the cursor', async ({page}) => {
  await openSolve(page, {});
  await press(page, 'Enter moves');
  await pressKeys(page, 'R U F left left right prime');
  await page.keyboard.type(' D2 // mine');
  await pressKeys(page, 'L wide');
  await expect(page.getByTestId('editor-moves')).toHaveValue(
    "R U' D2 // mine F\nl",
  );
});

test('typing survives a mistake, a failed save and an attempt to leave', async ({
  page,
}) => {
  await openSolve(page, {...CFOP_SOLVE, moves: null});
  await press(page, 'Enter moves');
  const field = page.getByTestId('editor-moves');
  await field.fill("z2 D R' F D2 L2 B\nU' Q U'");
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Line 2: “Q”');
  await expect(page.getByTestId('editor-count')).toHaveText('7 STM');
  await pressKeys(page, 'R');

  await goBack(page);
  await press(page, 'Cancel');
  await page.evaluate(() => localStorage.setItem('diskFull', 'yes'));
  await press(page, 'Save');
  await press(page, 'Save as unfinished');
  await expect(page.getByText('That was not saved')).toBeVisible();
  await expect(field).toHaveValue("z2 D R' F D2 L2 B\nU' R U'");

  await page.evaluate(() => localStorage.removeItem('diskFull'));
  await press(page, 'Save');
  await press(page, 'Save as unfinished');
  await expect(page.getByTestId('phase-f2l1')).toContainText('Unfinished');

  await press(page, 'Edit moves');
  await pressKeys(page, 'erase');
  await goBack(page);
  await press(page, 'Discard');
  await expect(field).toBeHidden();
  await expect(page.getByTestId('solve-stm')).toHaveText('9');
});
