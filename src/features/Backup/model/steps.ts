/** Long work that stops now and then to say how far it is, from 0 to 1. */
export type Steps<Result> = Generator<number, Result>;

/** Is told how far the work is, and may let the screen draw before it goes on. */
export type Progress = (share: number) => Promise<void> | void;

export const ROWS_A_STEP = 200;

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export async function runWithProgress<Result>(
  steps: Steps<Result>,
  progress: Progress,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await progress(step.value);
    step = steps.next();
  }
  return step.value;
}
