import {expect, test} from '@playwright/test';
import {scrambleFromSeed} from '../../src/features/Scrambling/model';
import {goBack, inFront, openApp, openTab, savedSolves} from './app';
import {padOf} from './pad';

const NONE_LEFT = /You have used today’s three attempts/;

// The night on which Berlin's clocks go forward.
test.use({timezoneId: 'Europe/Berlin'});
test.beforeEach(async ({page}) => {
  await page.addInitScript(`{
    const now = Date.now;
    let ahead = 0;
    Date.now = () => now() + ahead;
    window.travelTo = moment => (ahead = Date.parse(moment) - now());
    travelTo('2027-03-27T23:30');
  }`);
  await openApp(page, {inspection: false});
  await openTab(page, 'Challenge');
});

test('check 7: Challenge limit', async ({page}) => {
  const scramble = await scrambleFromSeed(20270327);
  const pad = await padOf(page);
  await page.getByTestId('challenge-start').click();
  await expect(inFront(page, 'timer-scramble')).toHaveText(scramble);
  await expect(
    page.getByRole('button', {name: /Next scramble|Type a time/}),
  ).toHaveCount(0);

  await pad.solve();
  await pad.solve();
  await pad.solve();
  await page.getByRole('button', {name: 'Delete solve'}).click();
  await pad.arm();
  await pad.up();
  await page.keyboard.press('Space', {delay: 400});
  await expect(inFront(page, 'timer-pad')).toContainText(NONE_LEFT);
  expect(await savedSolves(page)).toMatchObject(
    Array(2).fill({scramble, challengeDate: '2027-03-27'}),
  );

  await goBack(page);
  await expect(page.getByText(NONE_LEFT)).toBeVisible();
  await expect(page.getByTestId('challenge-start')).toBeDisabled();
});

test('attempts and the streak follow the local date', async ({page}) => {
  await page.getByTestId('challenge-start').click();
  await (await padOf(page)).solve();
  await goBack(page);
  await expect(page.getByTestId('challenge-left')).toHaveText('2');

  await page.evaluate("travelTo('2027-03-28T00:01')");
  await expect(page.getByTestId('challenge-scramble')).toHaveText(
    await scrambleFromSeed(20270328),
  );
  await expect(page.getByTestId('challenge-left')).toHaveText('3');
  await expect(page.getByTestId('challenge-streak')).toHaveText('1');

  await page.evaluate("travelTo('2027-03-29T00:01')");
  await expect(page.getByTestId('challenge-streak')).toHaveText('0');
});
