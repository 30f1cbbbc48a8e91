import {expect, type Page} from '@playwright/test';
import {inFront} from './app';

type Point = {x: number; y: number; id?: number};

/** Real touches on the timer. Each call gives the event's time, in epoch ms. */
export async function padOf(page: Page) {
  const devtools = await page.context().newCDPSession(page);

  async function touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[] = [],
    at = Date.now(),
  ) {
    await devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: at / 1000,
    });
    return at;
  }

  async function centre() {
    const box = (await inFront(page, 'timer-pad').boundingBox())!;
    return {x: box.x + box.width / 2, y: box.y + box.height / 2};
  }

  const down = async () => touch('touchStart', [await centre()]);
  const up = (at?: number) => touch('touchEnd', [], at);

  async function tap() {
    const at = await down();
    await up();
    return at;
  }

  async function arm() {
    await down();
    await page.waitForTimeout(350);
  }

  async function start() {
    await arm();
    const at = await up();
    await expect(inFront(page, 'timer-display')).toHaveText(/^\d+\.\d$|•/);
    return at;
  }

  /** Waits out the moment in which a touch still belongs to the stop. */
  async function stop() {
    const at = await tap();
    await page.waitForTimeout(300);
    return at;
  }

  async function solve() {
    await start();
    await page.waitForTimeout(400);
    await stop();
  }

  return {touch, centre, down, up, tap, arm, start, stop, solve};
}
