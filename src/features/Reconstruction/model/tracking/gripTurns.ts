import {
  allGrips,
  applyMoves,
  centresOf,
  FACES,
  moveFollowing,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';

/** A grip with faces as their index in FACES, linked to its neighbours. */
export interface LinkedGrip {
  /** Its place in `allGrips()`. */
  readonly index: number;
  /** By position, the face that is held there. */
  readonly faceAt: readonly number[];
  /** By face, the position where it is held. */
  readonly positionOf: readonly number[];
  /** `rotated[position][quarters]`: the whole cube turned as that face turns. */
  readonly rotated: (readonly LinkedGrip[])[];
}

export function opposite(face: number): number {
  return (face + 3) % 6;
}

function linkGrips(): LinkedGrip[] {
  const linked = allGrips().map(({centres}, index): LinkedGrip => ({
    index,
    faceAt: centres.map(face => FACES.indexOf(face)),
    positionOf: FACES.map(face => centres.indexOf(face)),
    rotated: [],
  }));
  const names = allGrips().map(({centres}) => centres.join(''));
  for (const face of FACES) {
    const quarter = moveFollowing('rotation', face, 1);
    const sources = centresOf(applyMoves(SOLVED_CUBE, [quarter]));
    const next = allGrips().map(({centres}) =>
      names.indexOf(sources.map(from => centres[FACES.indexOf(from)]).join('')),
    );
    linked.forEach((grip, i) => {
      const turned = [i, next[i], next[next[i]], next.indexOf(i)];
      grip.rotated.push(turned.map(index => linked[index]));
    });
  }
  return linked;
}

let grips: readonly LinkedGrip[] | undefined;

/** The scrambling grip comes first. */
export function linkedGrips(): readonly LinkedGrip[] {
  return (grips ??= linkGrips());
}
