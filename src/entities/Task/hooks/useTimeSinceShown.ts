import {useLayoutEffect, useRef} from 'react';

/** Measures from the frame that first shows `item` to an event's timestamp. */
export function useTimeSinceShown(item?: unknown): (at: number) => number {
  const shownAt = useRef(0);
  useLayoutEffect(() => {
    const stamp = (): void => {
      shownAt.current = performance.now();
    };
    stamp();
    const frame = requestAnimationFrame(stamp);
    return () => cancelAnimationFrame(frame);
  }, [item]);
  return at => Math.max(0, at - shownAt.current);
}
