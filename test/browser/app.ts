import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {FIRST_SESSION_ID} from '../../src/entities/Session/model';
import type {Settings} from '../../src/entities/Settings/model';
import {draftSolve, type Solve} from '../../src/entities/Solve/model';
import {idFromName, newId} from '../../src/shared/database';
import type {TabRoutes} from '../../src/shared/navigation';

const SCRAMBLE = "D2 B2 U' L2 U F2 D' R2 U2 F2 R' B' L D' B2 R U' F L2 D R'";

/** Writes rows as the app would: stamped, queued and shown at once. */
export async function saveRows(page: Page, table: string, rows: object[]) {
  await page.evaluate(
    async ([name, json]) => {
      await window.turnsplit.save(name, JSON.parse(json));
      // This read queues behind those with which the screens refresh.
      await window.turnsplit.all('SELECT 1');
    },
    [table, JSON.stringify(rows)],
  );
}

export function query<Row>(page: Page, sql: string) {
  return page.evaluate(text => window.turnsplit.all<Row>(text), sql);
}

export function savedSolves(page: Page) {
  return query<Solve>(
    page,
    'SELECT * FROM solves WHERE deletedAt IS NULL ORDER BY createdAt, id',
  );
}

export function setSettings(page: Page, settings: Partial<Settings>) {
  const rows = Object.entries(settings).map(([name, value]) => ({
    id: idFromName(`setting/${name}`),
    name,
    value,
  }));
  return saveRows(page, 'settings', rows);
}

/** A new install, taken past Onboarding to the Timer. */
export async function openApp(page: Page, settings: Partial<Settings> = {}) {
  await page.goto('/');
  await page.getByTestId('onboarding-continue').click();
  await expect(page.getByTestId('tab-Timer')).toBeVisible();
  await setSettings(page, settings);
}

/** Adds solves a minute apart, ending now, and gives their ids. */
export async function seedSolves(
  page: Page,
  solves: (number | Partial<Solve>)[],
) {
  const firstAt = Date.now() - solves.length * 60000;
  const rows = solves.map((solve, at) =>
    draftSolve({
      id: newId(),
      sessionId: FIRST_SESSION_ID,
      timeMs: 10000,
      scramble: SCRAMBLE,
      source: 'screen',
      createdAt: firstAt + at * 60000,
      ...(typeof solve === 'number' ? {timeMs: solve} : solve),
    }),
  );
  await saveRows(page, 'sessions', [
    {id: FIRST_SESSION_ID, name: 'Practice', puzzle: '3x3', createdAt: firstAt},
  ]);
  await saveRows(page, 'solves', rows);
  return rows.map(row => row.id);
}

export function openTab(page: Page, name: keyof TabRoutes) {
  return page.getByTestId(`tab-${name}`).click();
}

/** Tabs that were opened earlier stay in the page, behind the one in front. */
export function inFront(page: Page, testId: string) {
  return page.locator(`[data-testid="${testId}"]:not([aria-hidden=true] *)`);
}

export function openSettings(page: Page) {
  return inFront(page, 'open-settings').click();
}

export function goBack(page: Page) {
  return inFront(page, 'go-back').click();
}

export async function leaveAndReturn(page: Page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
    await page.waitForTimeout(200);
  }
}

export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
  expect(serious).toEqual([]);
}
