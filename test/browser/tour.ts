import type {Page} from '@playwright/test';
import {FIRST_SESSION_ID} from '../../src/entities/Session/model';
import {TASKS} from '../../src/entities/TaskResult/model';
import {smartCubeSolve} from '../support/cfopSolve';
import {saveRows, seedSolves} from './app';

/** Tapping the testID `tap` leads to a screen that holds the testID `shows`. */
export interface Step {
  tap: string;
  shows?: string;
  screen?: string;
}

const visit = (screen: string, tap: string, shows: string): Step => ({
  screen,
  tap,
  shows,
});
const BACK: Step = {tap: 'go-back'};

const TASK_PARTS = {
  tol: 'tower-peg',
  angle: 'task-prompt',
  memory: 'memory-card',
  motor: 'motor-field',
  cubeplan: 'task-scramble',
};

/** Every screen after Onboarding, starting from the Timer and ending there. */
export const TOUR: Step[] = [
  visit('Solve detail', 'timer-last', 'phase-bar'),
  visit('Reconstruction editor', 'edit-reconstruction', 'editor-moves'),
  BACK,
  visit('Cross solver', 'solve-cross-solver', 'cross-solution'),
  visit('Case predictor', 'cross-solution', 'predicted-moves'),
  BACK,
  BACK,
  BACK,
  visit('History', 'tab-History', 'history-chart'),
  visit('Personal bests', 'open-personal-bests', 'personal-best-single'),
  BACK,
  visit('Challenge', 'tab-Challenge', 'challenge-scramble'),
  visit('Challenge attempt', 'challenge-start', 'timer-pad'),
  BACK,
  visit('Algorithms', 'tab-Algorithms', 'case-oll-1'),
  visit('Case', 'case-oll-1', 'go-back'),
  BACK,
  visit('Trainer', 'open-trainer', 'go-back'),
  BACK,
  visit('Performance', 'tab-Performance', 'task-card-tol'),
  ...TASKS.flatMap(task => [
    visit(`Task ${task}, instructions`, `task-card-${task}`, 'task-start'),
    visit(`Task ${task}`, 'task-start', TASK_PARTS[task]),
    BACK,
  ]),
  visit('Scope', 'open-scope', 'go-back'),
  BACK,
  visit('Sources', 'open-sources', 'citation'),
  BACK,
  visit('Settings', 'open-settings', 'account-sign-in'),
  visit('Devices', 'open-devices', 'stack-timer-calibrate'),
  BACK,
  visit('Sign in', 'account-sign-in', 'sign-in-email'),
  BACK,
  BACK,
  visit('Timer', 'tab-Timer', 'timer-scramble'),
];

/** Adds what the tour opens: a solve with moves, and a server to sign in to. */
export async function prepareTour(page: Page) {
  await seedSolves(page, [11230, 14020, 12870, 9960, 13440, smartCubeSolve()]);
  await saveRows(page, 'sessions', [
    {id: FIRST_SESSION_ID, name: '3×3', puzzle: '3x3', createdAt: 0},
  ]);
  await page.evaluate(() =>
    localStorage.setItem('apiUrl', window.location.origin),
  );
  await page.reload();
}
