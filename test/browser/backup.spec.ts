import {readFile} from 'node:fs/promises';
import {expect, test, type Page} from '@playwright/test';
import {csTimerFile, csTimerSolve} from '../support/sampleCsTimer';
import {
  expectAccessible,
  goBack,
  openApp,
  openSettings,
  openTab,
  query,
  savedSolves,
  seedSolves,
} from './app';

async function pick(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('backup-import').click();
  await (
    await chooser
  ).setFiles({
    name: 'export.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

async function confirm(page: Page) {
  await page.getByTestId('import-confirm').click();
  await expect(page.getByText('Import finished')).toBeVisible();
}

async function exported(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByTestId('backup-export').click();
  return readFile(await (await download).path(), 'utf8');
}

const close = (page: Page) =>
  page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();

test('an export imported into a fresh profile gives the same data back', async ({
  page,
  browser,
}) => {
  await openApp(page);
  await seedSolves(page, [10000, 11000, 12000, 13000, 30000]);
  await openSettings(page);
  await pick(page, await readFile('test/fixtures/export-v1.json', 'utf8'));
  await confirm(page);
  const backup = await exported(page);
  const {records} = JSON.parse(backup);
  expect(records.solves).toHaveLength(9);

  const fresh = await browser.newPage();
  await openApp(fresh);
  await openSettings(fresh);
  await pick(fresh, backup);
  await confirm(fresh);
  expect(JSON.parse(await exported(fresh)).records).toEqual(records);
  await goBack(fresh);
  await expect(fresh.getByTestId('timer-ao5')).toHaveText('12.00');
  await fresh.close();
});

test('a csTimer export is previewed, and comes in whole or not at all', async ({
  page,
}) => {
  const recorded = [
    [0, 1000],
    "R U2 R' U' R U' R'",
    '',
    1700000000,
    ["R@0 U@150 R'@300 U@450 R@600 U2@850 R'@1000", '333'],
  ];
  const file = csTimerFile([
    {
      name: 'Main',
      solves: [csTimerSolve(1, 9000, 2000), recorded, csTimerSolve(2, 100)],
    },
    {
      scrType: '444wca',
      solves: [
        csTimerSolve(3, 50000),
        csTimerSolve(4, 51000),
        csTimerSolve(5, 52000),
      ],
    },
  ]);
  const dialog = page.getByRole('dialog');
  await openApp(page);
  await openSettings(page);

  await pick(page, file.slice(0, 100));
  await expect(dialog).toContainText('The file is cut off');
  await close(page);

  await pick(page, file);
  await expect(dialog).toContainText(
    /Solves2Sessions1.*other puzzles or events3Misfires.*1/,
  );
  await expectAccessible(page);
  await page.evaluate(() => localStorage.setItem('diskFull', 'yes'));
  await page.getByTestId('import-confirm').click();
  await expect(dialog).toContainText('Nothing was imported');
  await page.evaluate(() => localStorage.removeItem('diskFull'));
  expect(await savedSolves(page)).toEqual([]);
  await close(page);

  await pick(page, file);
  await confirm(page);
  const [withMoves] = await savedSolves(page);
  expect(JSON.parse(String(withMoves.phases))).toHaveLength(7);

  await pick(page, file);
  await expect(dialog).toContainText('nothing new');
  await close(page);
  await goBack(page);
  await openTab(page, 'History');
  await expect(page.getByTestId('history-solve-2')).toContainText('11.00+');
});

test('an import that is killed halfway adds nothing and loses nothing', async ({
  page,
  context,
}) => {
  const solves = Array.from({length: 60000}, (_, at) => csTimerSolve(at, 9000));
  await openApp(page);
  await seedSolves(page, [12340]);
  await openSettings(page);
  await pick(page, csTimerFile([{solves}]));
  await page.getByTestId('import-confirm').click();
  await page.waitForFunction(
    () =>
      Number(
        document.querySelector('[aria-modal] [aria-valuenow]')?.ariaValueNow,
      ) >= 20,
  );
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByTestId('timer-display')).toHaveText('12.34');
  expect(await savedSolves(reopened)).toHaveLength(1);
  expect(await query(reopened, 'PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
});
