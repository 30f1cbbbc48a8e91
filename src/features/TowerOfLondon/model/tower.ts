export type Ball = 'circle' | 'triangle' | 'square';

/** The balls on each peg, from the bottom up. */
export type Tower = readonly (readonly Ball[])[];

export const PEG_HEIGHTS = [3, 2, 1] as const;

export function towerKey(tower: Tower): string {
  return tower.join('|');
}

export function hasRoom(tower: Tower, peg: number): boolean {
  return tower[peg].length < PEG_HEIGHTS[peg];
}

export function moveBall(tower: Tower, from: number, to: number): Tower {
  const moved = [...tower];
  moved[from] = tower[from].slice(0, -1);
  moved[to] = [...tower[to], ...tower[from].slice(-1)];
  return moved;
}

function oneMoveFrom(tower: Tower): Tower[] {
  return tower.flatMap((balls, from) =>
    tower.flatMap((_, to) =>
      balls.length > 0 && to !== from && hasRoom(tower, to)
        ? [moveBall(tower, from, to)]
        : [],
    ),
  );
}

/** Entry n holds the towers that take exactly n moves to reach from `start`. */
export function towersByDistance(start: Tower): Tower[][] {
  const seen = new Set([towerKey(start)]);
  const layers: Tower[][] = [];
  let layer = [start];
  while (layer.length > 0) {
    layers.push(layer);
    const further: Tower[] = [];
    for (const tower of layer.flatMap(oneMoveFrom)) {
      const key = towerKey(tower);
      if (!seen.has(key)) {
        seen.add(key);
        further.push(tower);
      }
    }
    layer = further;
  }
  return layers;
}

export function allTowers(): Tower[] {
  return towersByDistance([['circle', 'triangle', 'square'], [], []]).flat();
}
