import {expect, test, type Page} from '@playwright/test';
import {
  applyMoves,
  isSolved,
  movesOf,
  SOLVED_CUBE,
} from '../../src/entities/Cube/model';
import {
  expectAccessible,
  goBack,
  inFront,
  openApp,
  openTab,
  query,
} from './app';

const SCRAMBLE = "D2 B2 U' L2 U F2 D' R2 U2 F2 R' B' L D' B2 R U' F L2 D R'";
const SUNE = "R U R' U R U2 R'";

const press = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true}).click();
const choose = (page: Page, name: string) =>
  page.getByRole('radio', {name}).click();
const type = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', {name}).fill(text);
const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', {name});

async function openLibrary(page: Page) {
  await openApp(page);
  await openTab(page, 'Algorithms');
}

async function startLearning(page: Page, caseId: string) {
  await page.getByTestId(`case-${caseId}`).click();
  await choose(page, 'Learning');
  await expect(page.getByTestId('review-status')).toContainText('New card');
  await goBack(page);
}

test.describe(() => {
  // Late evening there is already the next day in UTC.
  test.use({timezoneId: 'America/Sao_Paulo'});

  test('check 6: SRS Good', async ({page}) => {
    await page.clock.setSystemTime('2027-03-01T23:00:00-03:00');
    await openLibrary(page);
    await startLearning(page, 'oll-27');
    await page.getByTestId('open-trainer').click();
    await page.getByTestId('grade-good').click();
    await expect(page.getByText('Next review: tomorrow')).toBeVisible();

    await page.clock.setSystemTime('2027-03-02T00:01:00-03:00');
    await page.getByTestId('grade-good').click();
    await expect(heading(page, 'All caught up')).toBeVisible();
    await expect(page.getByText('Next review: Mar 8, 2027')).toBeVisible();
    expect(await query(page, 'SELECT * FROM reviewCards')).toMatchObject([
      {intervalDays: 6, reps: 2, dueDate: '2027-03-08'},
    ]);
  });
});

test('the trainer tells a new user how to get cards, and then drills them', async ({
  page,
}) => {
  await openLibrary(page);
  await page.getByTestId('open-trainer').click();
  await expect(heading(page, 'No cards yet')).toBeVisible();
  await press(page, 'Choose cases');
  await startLearning(page, 'oll-27');
  await startLearning(page, 'oll-45');
  await expectAccessible(page);

  await page.getByTestId('open-trainer').click();
  await expect(page.getByRole('status')).toHaveText('2 cards due today');
  await expect(page.getByTestId('trainer-algorithm')).toBeHidden();
  await press(page, 'Show algorithm');
  await expect(page.getByTestId('trainer-algorithm')).toHaveText(SUNE);
  await expect(page.getByTestId('grade-good')).toBeEnabled();
  await expectAccessible(page);

  await page.getByTestId('grade-good').click();
  await expect(page.getByRole('status')).toHaveText('1 card due today');
  await expect(page.getByTestId('trainer-algorithm')).toBeHidden();
  await page.getByTestId('grade-again').click();
  await press(page, 'Review tomorrow’s 2 cards now');
  await expect(page.getByTestId('grade-good')).toContainText('6 days');
  await page.getByTestId('grade-good').click();
  await expect(page.getByRole('status')).toHaveText('1 card due tomorrow');
});

test('an own algorithm is taken only if it solves the case', async ({page}) => {
  await openLibrary(page);
  await page.getByTestId('case-oll-27').click();
  await press(page, 'Add an algorithm');
  await type(page, 'Your algorithm', "R U2 R' U' R U' R'");
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'These moves solve OLL 26, not OLL 27.',
  );

  await type(page, 'Your algorithm', 'R’ U2 R U R’ U R');
  await page.evaluate(() => localStorage.setItem('diskFull', 'true'));
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('That was not saved');
  await page.evaluate(() => localStorage.removeItem('diskFull'));
  await press(page, 'Save');
  const own = "U' R' U2 R U R' U R";
  await expect(page.getByRole('radio', {name: own})).toBeChecked();

  await press(page, `Delete ${own}`);
  await expect(page.getByRole('radio', {name: 'Standard'})).toBeChecked();
  await press(page, 'Undo');
  await expect(page.getByRole('radio', {name: own})).toBeChecked();
  await expectAccessible(page);
  await goBack(page);
  await expect(page.getByTestId('case-oll-27')).toContainText(own);
});

test('OLL and PLL are free, and F2L comes with premium', async ({page}) => {
  await openLibrary(page);
  const cases = page.getByTestId(/^case-/);
  await expect(cases).toHaveCount(57);
  await choose(page, 'PLL');
  await expect(cases).toHaveCount(21);
  await choose(page, 'F2L');
  await expect(cases).toHaveCount(0);

  page.on('dialog', sheet => sheet.accept());
  await press(page, 'Get Premium in Settings');
  await page.getByRole('button', {name: '$0.00'}).click();
  await goBack(page);
  await expect(cases).toHaveCount(41);
});

test('a cross from the solver leads to a continuation that solves the cube', async ({
  page,
}) => {
  await openLibrary(page);
  await page.getByTestId('open-cross-solver').click();
  await type(page, 'Scramble', 'R U Q');
  await expect(page.getByRole('alert')).toContainText('“Q” is not a move');
  await type(page, 'Scramble', SCRAMBLE);
  await choose(page, 'Blue');
  await expect(inFront(page, 'holding')).toContainText('Blue');
  await expectAccessible(page);

  await page.getByTestId('cross-solution').first().click();
  await expect(heading(page, 'One way to finish')).toBeVisible();
  const shown = [
    SCRAMBLE,
    await page.getByRole('textbox', {name: 'Your cross'}).inputValue(),
    ...(await page.getByTestId('predicted-moves').allTextContents()),
  ];
  expect(isSolved(applyMoves(SOLVED_CUBE, movesOf(shown.join(' '))))).toBe(
    true,
  );
  await expectAccessible(page);
});

test('the predictor says which cross edges are wrong', async ({page}) => {
  await openLibrary(page);
  await page.getByTestId('open-case-predictor').click();
  await type(page, 'Scramble', 'R F B');
  await type(page, 'Your cross', "z2 B'");
  await expect(page.getByTestId('wrong-edges')).toContainText(
    'These edges are wrong: White–Green, White–Red.',
  );
});
