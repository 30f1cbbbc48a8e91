import {useState} from 'react';
import {PAUSE_MS, useTimeout, useTimeSinceShown} from '../../../entities/Task';
import type {TaskProps} from '../../../entities/Task/model';
import {
  coverMismatch,
  dealGrid,
  flipCard,
  GRID_PAIRS,
  gridStatus,
  scoreGrids,
  type Grid,
} from '../model';

interface MemoryRun {
  number: number;
  grid: Grid;
  flip(card: number, at: number): void;
}

export function useMemoryRun({onFinish}: TaskProps<'memory'>): MemoryRun {
  const [earlier, setEarlier] = useState<Grid[]>([]);
  const [grid, setGrid] = useState(() => dealGrid(GRID_PAIRS[0], Math.random));
  const sinceShown = useTimeSinceShown(grid.faces);
  const status = gridStatus(grid);

  useTimeout(status === 'playing' && grid.open.length === 2, PAUSE_MS, () =>
    setGrid(coverMismatch),
  );

  useTimeout(status !== 'playing', PAUSE_MS, () => {
    const finished = [...earlier, grid];
    if (status === 'failed' || finished.length === GRID_PAIRS.length) {
      onFinish(scoreGrids(finished));
    } else {
      setEarlier(finished);
      setGrid(dealGrid(GRID_PAIRS[finished.length], Math.random));
    }
  });

  return {
    number: earlier.length + 1,
    grid,
    flip: (card, at) => setGrid(flipCard(grid, card, sinceShown(at))),
  };
}
