import {expect, test, type Page} from '@playwright/test';
import {CHALLENGE_SESSION_ID} from '../../src/entities/Session/model';
import {sampleSolves} from '../support/sampleSolves';
import {
  expectAccessible,
  goBack,
  inFront,
  openApp,
  openTab,
  savedSolves,
  saveRows,
  seedSolves,
} from './app';

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const picker = (page: Page) => inFront(page, 'session-picker');
const row = (page: Page, number: number) =>
  page.getByTestId(`history-solve-${number}`);

test('check 5: PB fallback', async ({page}) => {
  await openApp(page);
  await seedSolves(page, [10200, 9500, 11000]);
  await openTab(page, 'History');
  await page.getByTestId('open-personal-bests').click();
  const single = page.getByTestId('personal-best-single');
  await expect(single).toContainText('9.50');
  await expectAccessible(page);

  await single.click();
  await page.getByRole('button', {name: /^Delete/}).click();
  await expect(single).toBeVisible();
  await expect(single).toContainText('10.20');

  await button(page, 'Undo').click();
  await expect(single).toContainText('9.50');
});

test('a +2 set in History shows there and on the Timer', async ({page}) => {
  await openApp(page);
  await seedSolves(page, [10000, 11000, 30000, 13000, 12000]);
  await openTab(page, 'History');
  await expect(page.getByTestId('history-best-ao5')).toHaveText('12.00');
  await expect(page.getByTestId('history-best-ao12')).toHaveText('–');
  await expect(page.getByTestId('history-chart').locator('circle')).toHaveCount(
    5,
  );
  await expectAccessible(page);

  await row(page, 5).click();
  await page.getByRole('radio', {name: '+2'}).click();
  await goBack(page);
  await expect(row(page, 5)).toContainText('14.00+');
  await expect(page.getByTestId('history-mean')).toHaveText('15.60');

  await openTab(page, 'Timer');
  await expect(page.getByTestId('timer-display')).toContainText('14.00');
  await expect(page.getByTestId('timer-ao5')).toHaveText('12.66');
});

test('sessions are made, renamed, remembered and deleted', async ({page}) => {
  await openApp(page);
  await seedSolves(page, [10000, 11000, 12000]);
  await openTab(page, 'History');
  await picker(page).click();
  await expect(page.getByRole('radio', {name: /Practice/})).toBeChecked();
  await expectAccessible(page);

  await button(page, 'New session').click();
  const name = page.getByRole('textbox', {name: 'Name'});
  for (const refused of [' ', 'x'.repeat(31)]) {
    await name.fill(refused);
    await button(page, 'Save').click();
    await expect(page.getByText('Use 1 to 30 characters.')).toBeVisible();
  }
  await name.fill('OH');
  await page.evaluate(() => localStorage.setItem('diskFull', 'yes'));
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('That was not saved');
  await page.evaluate(() => localStorage.removeItem('diskFull'));
  await button(page, 'Save').click();
  await expect(page.getByText('No solves in this session')).toBeVisible();

  await picker(page).click();
  await button(page, 'Rename OH').click();
  await name.fill('One-handed');
  await name.press('Enter');
  await expect(page.getByRole('radio', {name: /One-handed/})).toBeChecked();
  await page.reload();
  await openTab(page, 'History');
  await expect(picker(page)).toContainText('One-handed');

  await picker(page).click();
  await button(page, 'Delete Practice').click();
  await expect(page.getByRole('dialog')).toContainText(
    '3 solves will be deleted',
  );
  await button(page, 'Delete').click();
  await button(page, 'Delete One-handed').click();
  await button(page, 'Delete').click();
  await expect(
    page.getByRole('radio', {name: /Practice.*No solves/}),
  ).toBeChecked();
  expect(await savedSolves(page)).toEqual([]);
});

test('challenge solves can be read, but their session is never the Timer’s', async ({
  page,
}) => {
  await openApp(page);
  await seedSolves(page, [
    10000,
    {timeMs: 7000, sessionId: CHALLENGE_SESSION_ID},
  ]);
  await openTab(page, 'History');
  await picker(page).click();
  await page.getByRole('radio', {name: /Daily challenge/}).click();
  await expect(row(page, 1)).toContainText('7.00');
  await openTab(page, 'Timer');
  await expect(picker(page)).toContainText('Practice');
});

test('a list of 100,000 scrolls to its end, opens a solve and comes back', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await seedSolves(page, []);
  const solves = sampleSolves(100000);
  for (let from = 0; from < solves.length; from += 20000) {
    await saveRows(page, 'solves', solves.slice(from, from + 20000));
  }
  await openTab(page, 'History');
  await expect(row(page, 100000)).toBeVisible();

  // A list that freezes does so by drawing thousands of rows.
  const most = await page.evaluateHandle(() => {
    const seen = {elements: 0};
    new MutationObserver(() => {
      seen.elements = Math.max(
        seen.elements,
        document.querySelectorAll('*').length,
      );
    }).observe(document.body, {childList: true, subtree: true});
    return seen;
  });

  await page.getByTestId('history-list').evaluate(list => {
    list.scrollTop = list.scrollHeight;
  });
  await expect(row(page, 1)).toBeInViewport();
  const place = await row(page, 2).boundingBox();
  await row(page, 2).click();
  await goBack(page);
  await expect(row(page, 1)).toBeInViewport();
  await expect.poll(() => row(page, 2).boundingBox()).toEqual(place);
  expect((await most.jsonValue()).elements).toBeLessThan(2000);
});
