import {FACES, moveFollowing} from '../../../../entities/Cube/model';
import type {Move, MoveFamily, MoveKind} from '../../../../entities/Cube/model';
import {linkedGrips, opposite} from '../tracking/gripTurns';
import type {LinkedGrip} from '../tracking/gripTurns';
import type {HandTurn} from './gestures';

/**
 * How unusual each move is: minus the logarithm of its share of the moves in
 * competition solves. `u`, `d` and `b` are left out, since a face turn with a
 * rotation says the same.
 */
// prettier-ignore
const EFFORT: Partial<Record<MoveFamily, number>> = {
  U: 1, R: 1.1, L: 2.2, F: 2.6, D: 3.1, B: 5.3,
  r: 4, f: 6, l: 6.4,
  M: 5.3, S: 5.6, E: 8.4,
  y: 3.7, x: 5.3, z: 7.2,
};
const HALF_ROTATION_EFFORT = 3;

/** A way to write a turn, and the grip that it leaves the cube in. */
export interface Spelling {
  readonly move: Move;
  readonly grip: LinkedGrip;
  readonly effort: number;
}

function spell(
  grip: LinkedGrip,
  kind: MoveKind,
  position: number,
  amount: number,
): Spelling[] {
  const move = moveFollowing(kind, FACES[position], amount);
  const effort = EFFORT[move.family];
  const after = kind === 'face' ? grip : grip.rotated[position][amount & 3];
  return effort === undefined ? [] : [{move, grip: after, effort}];
}

function spellTurn(grip: LinkedGrip, turn: HandTurn): Spelling[] {
  const position = grip.positionOf[turn.face];
  return turn.isSlice
    ? spell(grip, 'slice', opposite(position), turn.amount)
    : [
        ...spell(grip, 'face', position, turn.amount),
        ...spell(grip, 'wide', opposite(position), turn.amount),
      ];
}

function spellRotations(grip: LinkedGrip): Spelling[] {
  return [0, 1, 2].flatMap(position => [
    ...spell(grip, 'rotation', position, 1),
    ...spell(grip, 'rotation', position, -1),
    ...spell(grip, 'rotation', position, 2).map(half => ({
      ...half,
      effort: half.effort + HALF_ROTATION_EFFORT,
    })),
  ]);
}

type ByGrip = readonly (readonly Spelling[])[];

const turnSpellings = new Map<string, ByGrip>();
let rotations: ByGrip | undefined;

/** By grip index, the moves that a smart cube would report as this turn. */
export function spellingsOf(turn: HandTurn): ByGrip {
  const key = `${turn.face} ${turn.amount} ${turn.isSlice}`;
  let spellings = turnSpellings.get(key);
  if (!spellings) {
    spellings = linkedGrips().map(grip => spellTurn(grip, turn));
    turnSpellings.set(key, spellings);
  }
  return spellings;
}

export function rotationsFrom(grip: LinkedGrip): readonly Spelling[] {
  return (rotations ??= linkedGrips().map(spellRotations))[grip.index];
}
