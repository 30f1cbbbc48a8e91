import {applyMoves, centresOf, SOLVED_CUBE} from './cube';
import {FACES, oppositeFace} from './faces';
import type {Face} from './faces';
import {FAMILIES} from './move';
import type {Move, MoveFamily, MoveKind} from './move';

/** One of the 24 ways to hold the cube. */
export interface Grip {
  /** At most two rotations that reach it from white on top, green in front. */
  readonly rotation: readonly Move[];
  /** The face that has come to each position, in the order U R F D L B. */
  readonly centres: readonly Face[];
}

function rotations(family: MoveFamily, amounts: number[]): Move[][] {
  return amounts.map(amount => [{family, amount}]);
}

function buildGrips(): Grip[] {
  const tilts = [[], ...rotations('z', [2, 1, -1]), ...rotations('x', [1, -1])];
  const spins = [[], ...rotations('y', [1, -1, 2])];
  return tilts.flatMap(tilt =>
    spins.map(spin => {
      const isX2 = tilt[0]?.amount === 2 && spin[0]?.amount === 2;
      const rotation = isX2 ? rotations('x', [2])[0] : [...tilt, ...spin];
      return {rotation, centres: centresOf(applyMoves(SOLVED_CUBE, rotation))};
    }),
  );
}

let grips: readonly Grip[] | undefined;

/** The scrambling grip comes first. */
export function allGrips(): readonly Grip[] {
  return (grips ??= buildGrips());
}

/** The four grips with this face on the bottom, the simplest first. */
export function gripsWithBottom(face: Face): Grip[] {
  return allGrips().filter(grip => grip.centres[FACES.indexOf('D')] === face);
}

/** The move of this kind that turns as `face` does: a slice as R is M'. */
export function moveFollowing(
  kind: MoveKind,
  face: Face,
  amount: number,
): Move {
  const family = (Object.keys(FAMILIES) as MoveFamily[]).find(
    name => FAMILIES[name].kind === kind && FAMILIES[name].follows === face,
  );
  return family
    ? {family, amount}
    : moveFollowing(kind, oppositeFace(face), -amount);
}
