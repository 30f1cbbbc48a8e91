import type {Page} from '@playwright/test';
import type {Solve} from '../../src/entities/Solve/model';
import {openApp, seedSolves} from './app';

/** A new install with this one solve, opened from the Timer. */
export async function openSolve(page: Page, solve: Partial<Solve>) {
  await openApp(page);
  await seedSolves(page, [solve]);
  await page.getByTestId('timer-last').click();
}

export function press(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export async function pressKeys(page: Page, keys: string) {
  for (const key of keys.split(' ')) {
    await page.getByTestId(`key-${key}`).click();
  }
}
