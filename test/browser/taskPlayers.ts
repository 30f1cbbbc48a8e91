import {expect, type Locator, type Page} from '@playwright/test';
import {
  hasRoom,
  moveBall,
  towerKey,
  towersByDistance,
  type Tower,
} from '../../src/features/TowerOfLondon/model/tower';

// Each player knows only what the screen shows.

function labelsOf(elements: Locator) {
  return elements.evaluateAll(all => all.map(one => one.ariaLabel!));
}

function numbersOf(element: Locator, ...attributes: string[]) {
  return element.evaluate(
    (one, names) => names.map(name => Number(one.getAttribute(name))),
    attributes,
  );
}

export function expectPosition(page: Page, text: string) {
  return expect(page.getByTestId('task-position')).toHaveText(text);
}

/** The first `wrong` answers are one line off. */
export async function answerAngles(page: Page, items: number, wrong = 0) {
  for (let item = 1; item <= items; item++) {
    await expectPosition(page, `${item} of 15`);
    const [x1, y1, x2, y2] = await numbersOf(
      page.getByTestId('angle-item'),
      'x1',
      'y1',
      'x2',
      'y2',
    );
    const angle = Math.atan2(Math.abs(y1 - y2), x1 - x2);
    const line = Math.round((14 * angle) / Math.PI) + 1;
    await page
      .getByTestId(`number-${item <= wrong ? (line % 15) + 1 : line}`)
      .tap();
  }
}

async function readTower(page: Page, testId: string) {
  const labels = await labelsOf(page.getByTestId(testId));
  return labels.map(
    label => label.match(/circle|triangle|square/g) ?? [],
  ) as Tower;
}

/** A detour takes the first move back, and so costs two moves. */
export async function solveTower(page: Page, {detour = false} = {}) {
  const layers = towersByDistance(await readTower(page, 'goal-peg'));
  const distance = (tower: Tower) =>
    layers.findIndex(layer => layer.map(towerKey).includes(towerKey(tower)));
  const pegPairs = [0, 1, 2].flatMap(from =>
    [1, 2].map(step => [from, (from + step) % 3]),
  );

  let tower = await readTower(page, 'tower-peg');
  const taps: number[] = [];
  while (distance(tower) > 0) {
    const [from, to] = pegPairs.find(
      ([a, b]) =>
        hasRoom(tower, b) && distance(moveBall(tower, a, b)) < distance(tower),
    )!;
    tower = moveBall(tower, from, to);
    taps.push(from, to);
  }
  const [from, to] = taps;
  for (const peg of detour ? [from, to, to, from, ...taps] : taps) {
    await page.getByTestId('tower-peg').nth(peg).tap();
  }
}

async function flip(page: Page, index: number) {
  const card = page.getByTestId('memory-card').nth(index);
  const shown = await card.evaluateHandle(element => {
    const label = new Promise<string>(resolve =>
      new MutationObserver(() => {
        if (element.ariaLabel!.includes(':')) {
          resolve(element.ariaLabel!);
        }
      }).observe(element.parentNode!, {attributes: true, subtree: true}),
    );
    return {label};
  });
  await card.tap();
  // A mismatch turns back over by itself, so the label is caught as it appears.
  return (await shown.evaluate(({label}) => label)).split(': ')[1];
}

/** Plays without forgetting. */
export async function clearGrid(page: Page, pairs: number) {
  await expect(page.getByTestId('memory-card')).toHaveCount(2 * pairs);
  const faces: string[] = [];
  async function flipUnseen() {
    const card = faces.length;
    const face = await flip(page, card);
    const partner = faces.indexOf(face);
    faces.push(face);
    return {card, partner};
  }
  while (faces.length < 2 * pairs) {
    const first = await flipUnseen();
    if (first.partner >= 0) {
      await flip(page, first.partner);
      continue;
    }
    const second = await flipUnseen();
    if (second.partner >= 0 && second.partner !== first.card) {
      await flip(page, second.partner);
      await flip(page, second.card);
    }
  }
}

/** Repeats one mismatch until the grid is lost. Gives the pairs found by luck. */
export async function loseGrid(page: Page, pairs: number) {
  await expect(page.getByTestId('memory-card')).toHaveCount(2 * pairs);
  let found = 0;
  for (let mismatches = 0; mismatches < 5;) {
    if ((await flip(page, 2 * found)) === (await flip(page, 2 * found + 1))) {
      found++;
    } else {
      mismatches++;
    }
  }
  return found;
}

export async function tapDot(page: Page, pixelsOff = 0) {
  const field = (await page.getByTestId('motor-field').boundingBox())!;
  const [x, y] = await numbersOf(page.getByTestId('motor-dot'), 'cx', 'cy');
  await page.touchscreen.tap(field.x + x + pixelsOff, field.y + y);
}

export async function traceLane(page: Page, {straight = false} = {}) {
  const devtools = await page.context().newCDPSession(page);
  const written = await page.getByTestId('motor-lane').getAttribute('points');
  const field = (await page.getByTestId('motor-field').boundingBox())!;
  const points = written!
    .split(' ')
    .filter((_, index, all) => index % (straight ? all.length - 1 : 2) === 0)
    .map(point => point.split(',').map(Number))
    .map(([x, y]) => ({x: field.x + x, y: field.y + y}));
  for (const point of points) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: point === points[0] ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
