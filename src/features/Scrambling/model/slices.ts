/** Long work that yields wherever it may be put aside for a while. */
export type Sliced<Result> = Generator<void, Result, void>;

const SLICE_MS = 8;

/** Works for about half a frame. */
export function runSlice<Result>(
  work: Sliced<Result>,
): IteratorResult<void, Result> {
  const deadline = performance.now() + SLICE_MS;
  let step = work.next();
  while (!step.done && performance.now() < deadline) {
    step = work.next();
  }
  return step;
}

/** Finishes the work, letting touches and frames through between slices. */
export async function runInSlices<Result>(
  work: Sliced<Result>,
): Promise<Result> {
  let step = runSlice(work);
  while (!step.done) {
    await new Promise(resolve => setTimeout(resolve, 0));
    step = runSlice(work);
  }
  return step.value;
}
