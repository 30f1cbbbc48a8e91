import {expect, test, type Page} from '@playwright/test';
import {findCrosses} from '../../src/entities/Cross/model';
import {movesOf} from '../../src/entities/Cube/model';
import {taskResultSchema} from '../../src/entities/TaskResult/model';
import {
  expectAccessible,
  goBack,
  leaveAndReturn,
  openApp,
  openSettings,
  openTab,
  query,
} from './app';
import {padOf} from './pad';
import {
  answerAngles,
  clearGrid,
  expectPosition,
  loseGrid,
  solveTower,
  tapDot,
  traceLane,
} from './taskPlayers';

async function startTask(page: Page, task: string) {
  await openTab(page, 'Performance');
  await page.getByTestId(`task-card-${task}`).click();
  await page.getByTestId('task-start').click();
}

function savedResults(page: Page) {
  return query<{task: string; score: number; metrics: string}>(
    page,
    'SELECT * FROM taskResults',
  );
}

/** Waits for the result screen, and gives the one saved row, flattened. */
async function savedResult(page: Page) {
  await expect(page.getByTestId('task-done')).toBeEnabled({timeout: 30000});
  const rows = await savedResults(page);
  expect(rows).toHaveLength(1);
  // The server and the importer accept exactly what this schema does.
  const {metrics, ...result} = taskResultSchema.parse({
    ...rows[0],
    metrics: JSON.parse(rows[0].metrics),
  });
  return {...result, ...metrics};
}

async function shortestCross(page: Page) {
  const scramble = await page.getByTestId('task-scramble').innerText();
  return findCrosses(movesOf(scramble), 'white').solutions[0];
}

async function planCross(page: Page, moves: number) {
  await page.getByTestId('start-planning').click();
  await page.waitForTimeout(600);
  await page.getByTestId(`number-${moves}`).tap();
}

async function pairCube(page: Page) {
  await openSettings(page);
  await page.getByTestId('open-devices').click();
  await page.getByTestId('cube-scan').click();
  await page.getByRole('button', {name: 'GAN12ui'}).click();
  await expect(page.getByTestId('cube-status')).toContainText('Battery');
  await goBack(page);
  await goBack(page);
}

async function planWithSmartCube(page: Page) {
  await pairCube(page);
  await startTask(page, 'cubeplan');
  const cross = await shortestCross(page);
  await page.getByTestId('pretend-cube-Scramble').click();
  await expect(page.getByText('Scrambled. Start planning')).toBeVisible();
  await planCross(page, cross.length);
  return cross;
}

test.beforeEach(({page}) => openApp(page));

test('check 11: Angle task', async ({page}) => {
  await startTask(page, 'angle');
  await expectAccessible(page);
  await answerAngles(page, 15, 3);
  await expect(page.getByTestId('metric-correct')).toHaveText('12/15');
  expect(await savedResult(page)).toMatchObject({
    task: 'angle',
    score: 80,
    correct: 12,
  });
  await expectAccessible(page);

  await page.getByTestId('task-done').click();
  const card = page.getByTestId('task-card-angle');
  await expect(card).toContainText('12/15');
  await expect(card.getByTestId('last-score')).toHaveText('80');
  await expect(
    card.getByLabel('Trend of 1 result, last score 80').locator('circle'),
  ).toHaveCount(1);
});

test('Tower of London counts moves against the minimum, but not in practice', async ({
  page,
}) => {
  await startTask(page, 'tol');
  await expectPosition(page, 'Practice');
  await expectAccessible(page);
  await solveTower(page, {detour: true});
  for (let problem = 1; problem <= 12; problem++) {
    await expectPosition(page, `${problem} of 12`);
    await solveTower(page, {detour: problem === 1});
  }
  const result = await savedResult(page);
  expect(result).toMatchObject({task: 'tol', solvedInMinimum: 11});
  expect(result.score).toBeCloseTo((100 * 11.5) / 12);
  expect(result.meanPlanningMs).toBeGreaterThan(0);
  await expect(page.getByTestId('metric-moves')).toHaveText('48/46');
});

test('Memory Match grows until a grid is lost', async ({page}) => {
  await startTask(page, 'memory');
  await expectAccessible(page);
  for (const pairs of [2, 3, 4, 6]) {
    await clearGrid(page, pairs);
  }
  const lucky = await loseGrid(page, 8);
  expect(await savedResult(page)).toMatchObject({
    task: 'memory',
    span: 6,
    errors: 4,
    pairsFound: 15 + lucky,
  });
});

test('Fine Motor records hits, misses and deviation over 30 seconds', async ({
  page,
}) => {
  await startTask(page, 'motor');
  await expectAccessible(page);
  // The first of these misses comes before the clock, and does not count.
  for (const pixelsOff of [30, 0, 10, 30, 20]) {
    await tapDot(page, pixelsOff);
  }
  await expect(page.getByTestId('task-tally')).toHaveText('Hits: 3 of 4');
  await traceLane(page);
  await traceLane(page, {straight: true});
  const result = await savedResult(page);
  expect(result).toMatchObject({
    task: 'motor',
    tapHits: 3,
    traceHits: 1,
    hits: 4,
    misses: 2,
  });
  // The taps are 60 px off in all, and a straight stroke about 17.
  expect(Math.abs(result.meanDeviationPx - 77 / 6)).toBeLessThan(1);
  expect(result.durationMs).toBeGreaterThan(30000);
});

test('the cube task times the cross, and the user says the moves', async ({
  page,
}) => {
  await startTask(page, 'cubeplan');
  const {length} = await shortestCross(page);
  await expectAccessible(page);
  await planCross(page, 8);
  await (await padOf(page)).solve();
  await page.getByTestId('number-10').click();
  const result = await savedResult(page);
  expect(result).toMatchObject({
    task: 'cubeplan',
    planAccuracy: 0.8,
    shortestMoves: length,
    countedByCube: 0,
  });
  expect(result.executionMs).toBeGreaterThanOrEqual(400);
  expect(await query(page, 'SELECT id FROM solves')).toEqual([]);
});

test('a smart cube counts the moves and stops the clock at the cross', async ({
  page,
}) => {
  const cross = await planWithSmartCube(page);
  // The solver holds white at the bottom; the pretend cube has it on top.
  const upsideDown = {U: 'D', D: 'U', R: 'L', L: 'R', F: 'F', B: 'B'};
  for (const {family, amount} of cross) {
    await page
      .getByTestId(`pretend-cube-${upsideDown[family]}${amount < 0 ? "'" : ''}`)
      .click({clickCount: Math.abs(amount)});
    await page.waitForTimeout(400);
  }
  expect(await savedResult(page)).toMatchObject({
    madeMoves: cross.length,
    planAccuracy: 1,
    countedByCube: 1,
  });
  expect(await query(page, 'SELECT id FROM solves')).toEqual([]);
});

test('if the smart cube drops, the user stops the clock and says the moves', async ({
  page,
}) => {
  await planWithSmartCube(page);
  await page.getByTestId('pretend-cube-D').click();
  await page.getByRole('button', {name: 'Out of range'}).click();
  await page.waitForTimeout(500);
  await (await padOf(page)).stop();
  await page.getByTestId('number-9').click();
  expect(await savedResult(page)).toMatchObject({
    madeMoves: 9,
    crossSolved: 1,
    countedByCube: 0,
  });
});

test('a stalled thread adds nothing to a response time', async ({page}) => {
  await startTask(page, 'cubeplan');
  await page.getByTestId('start-planning').waitFor();
  const times = await page.evaluateHandle(() => {
    const seen = {before: performance.now(), lifted: 0};
    const first = {capture: true, once: true};
    const stall = () => {
      const until = performance.now() + 2000;
      while (performance.now() < until) {}
    };
    addEventListener(
      'touchend',
      event => {
        seen.lifted = event.timeStamp;
        stall();
      },
      first,
    );
    return seen;
  });
  await planCross(page, 7);
  await (await padOf(page)).solve();
  await page.getByTestId('number-7').click();
  const {before, lifted} = await times.jsonValue();
  expect((await savedResult(page)).planningMs).toBeLessThan(lifted - before);
});

test('leaving or backgrounding a task saves nothing', async ({page}) => {
  await startTask(page, 'angle');
  await answerAngles(page, 2);
  await goBack(page);
  await startTask(page, 'angle');
  await answerAngles(page, 2);
  await leaveAndReturn(page);
  await expect(page.getByText('The task was interrupted')).toBeVisible();
  await page.getByTestId('task-start').click();
  await expectPosition(page, '1 of 15');
  expect(await savedResults(page)).toEqual([]);
});

test('a result that fails to save stays on screen until it is saved', async ({
  page,
}) => {
  await startTask(page, 'cubeplan');
  await planCross(page, 7);
  await (await padOf(page)).solve();
  await page.evaluate(() => localStorage.setItem('diskFull', 'true'));
  await page.getByText('I did not get the cross').click();
  await expect(page.getByText('This result could not be saved.')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('diskFull'));
  await page.getByText('Save again').click();
  expect(await savedResult(page)).toMatchObject({
    score: 0,
    plannedMoves: 7,
    crossSolved: 0,
  });
});
