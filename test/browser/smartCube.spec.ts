import {expect, test, type Page} from '@playwright/test';
import {
  expectAccessible,
  goBack,
  inFront,
  openApp,
  openSettings,
  openTab,
  savedSolves,
} from './app';
import {padOf} from './pad';

const RUNNING = /^\d+\.\d$/;

const button = (page: Page, name: string) => page.getByRole('button', {name});
const strip = (page: Page) => inFront(page, 'cube-strip');
const display = (page: Page) => inFront(page, 'timer-display');
const work = (page: Page, key: string) =>
  page.getByTestId(`pretend-cube-${key}`).click();

async function openWithCube(page: Page, name: string, inspection = true) {
  await openApp(page, {inspection});
  await page.getByRole('radio', {name: 'Smart cube'}).click();
  await inFront(page, 'cube-open-devices').click();
  await page.getByTestId('cube-scan').click();
  await button(page, name).click();
  await expect(page.getByTestId('cube-status')).toContainText('Battery 87%');
  await goBack(page);
  await expect(strip(page)).toContainText('White on top');
  return padOf(page);
}

async function scramble(page: Page) {
  await work(page, 'Scramble');
  await expect(strip(page)).toContainText('Scrambled.');
}

/** One turn, off the axis of the scramble's last so as not to undo it. */
async function leaveScramble(page: Page) {
  const shown = await inFront(page, 'timer-scramble').innerText();
  await work(page, /[UD]\S?$/.test(shown) ? 'R' : 'U');
}

async function onlySolve(page: Page) {
  await expect.poll(() => savedSolves(page)).toHaveLength(1);
  return (await savedSolves(page))[0];
}

async function openDevices(page: Page) {
  await openSettings(page);
  await page.getByTestId('open-devices').click();
}

test('check 8: Smart cube timing', async ({page}) => {
  const pad = await openWithCube(page, 'GAN12ui');
  await pad.tap();
  await expect(display(page)).toHaveText(/^1\d$/);
  await work(page, 'R');
  await expect(display(page)).toHaveText(RUNNING);
  await page.waitForTimeout(500);
  await work(page, "R'");

  const solve = await onlySolve(page);
  expect(solve).toMatchObject({
    source: 'smartcube',
    penalty: 'none',
    moves: `R@0 R'@${solve.timeMs}`,
  });
  await expect(display(page)).toHaveText(
    (Math.floor(solve.timeMs / 10) / 100).toFixed(2),
  );
});

test('a smart-cube solve opens with its reconstruction', async ({page}) => {
  const pad = await openWithCube(page, 'WCU_MY32');
  await scramble(page);
  await leaveScramble(page);
  await expect(strip(page)).toContainText('Wrong turn');
  await expectAccessible(page);
  await scramble(page);
  await pad.tap();
  await work(page, 'Solve');
  await expect(inFront(page, 'timer-last')).toBeVisible({timeout: 60000});
  expect(await onlySolve(page)).toMatchObject({
    startState: null,
    incomplete: 0,
  });

  await inFront(page, 'timer-last').click();
  await expect(page.getByTestId('phase-bar')).toBeVisible();
  await expect(page.getByTestId(/^phase-(cross|f2l\d|oll|pll)$/)).toHaveCount(
    7,
  );
  await expect(page.getByTestId('solve-tps')).toContainText(/\d\.\d/);
});

test('a drop mid-solve waits for a tap, and the cube comes back by itself', async ({
  page,
}) => {
  const pad = await openWithCube(page, 'QY-QYSC', false);
  await scramble(page);
  await leaveScramble(page);
  await button(page, 'Out of range').click();
  await page.waitForTimeout(500);
  await expect(display(page)).toHaveText(RUNNING);
  await pad.stop();
  expect(await onlySolve(page)).toMatchObject({
    moves: expect.stringMatching(/^[RU]@0$/),
    incomplete: 1,
    penalty: 'none',
  });

  await expect(strip(page)).toContainText('wake your cube');
  await button(page, 'Out of range').click();
  await expect(strip(page)).toContainText('Solve or reset the cube');
  await button(page, 'My cube is solved').click();
  await scramble(page);
});

test('a cube times a challenge attempt, and not the Timer behind it', async ({
  page,
}) => {
  await openWithCube(page, 'GoCube', false);
  await openTab(page, 'Challenge');
  await page.getByTestId('challenge-start').click();
  await expect(strip(page)).toContainText('White on top');
  await scramble(page);
  await work(page, 'Solve');
  await expect(inFront(page, 'timer-last')).toBeVisible({timeout: 60000});
  expect(await onlySolve(page)).toMatchObject({
    source: 'smartcube',
    challengeDate: expect.any(String),
  });
  await goBack(page);
  await expect(page.getByTestId('challenge-left')).toContainText('2');
});

test('Devices shows the live state, and keeps the cube until it is forgotten', async ({
  page,
}) => {
  await openWithCube(page, 'GANi4');
  await page.reload();
  await expect(strip(page)).toContainText('White on top');
  await openDevices(page);
  await work(page, 'R');
  await expect(page.getByLabel('Your cube, not solved')).toBeVisible();
  await button(page, 'My cube is solved').click();
  await expect(page.getByLabel('Your cube, solved')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Bluetooth off').click();
  await expect(page.getByTestId('cube-problem')).toContainText(
    'Bluetooth is off',
  );
  await button(page, 'Forget this cube').click();
  await goBack(page);
  await goBack(page);
  await page.reload();
  await expect(strip(page)).toContainText('No cube connected');
});

test('Devices explains a denied and a blocked permission', async ({page}) => {
  await openApp(page);
  await openDevices(page);
  for (const [answer, advice] of [
    ['denied', 'choose Allow'],
    ['blocked', 'Bluetooth is blocked'],
  ]) {
    await page.evaluate(
      value => localStorage.setItem('permission.bluetooth', value),
      answer,
    );
    await page.getByTestId('cube-scan').click();
    await expect(page.getByTestId('cube-problem')).toContainText(advice);
  }
  await button(page, 'Open phone settings').click();
  await page.getByTestId('cube-scan').click();
  await expect(button(page, 'Giiker')).toBeVisible();
  await expectAccessible(page);
});

test('Devices asks for an address that the cube does not advertise', async ({
  page,
}) => {
  await openApp(page);
  await openDevices(page);
  await page.getByTestId('cube-scan').click();
  await button(page, 'GANicXXX').click();
  const field = page.getByLabel('MAC address');
  for (const [typed, error] of [
    ['AB:12:34', '12 characters'],
    ['AB:12:34:5A:7E:32', 'did not answer'],
  ]) {
    await field.fill(typed);
    await field.press('Enter');
    await expect(
      page.getByRole('alert').filter({hasText: error}),
    ).toBeVisible();
    await expect(field).toHaveValue(typed);
  }
  await expectAccessible(page);
  await field.fill('ab-12-34-5a-7e-31');
  await button(page, 'Pair').click();
  await expect(page.getByTestId('cube-status')).toContainText('Battery 87%');
});
