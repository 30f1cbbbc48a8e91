import {FACES, FAMILIES} from '../../../../entities/Cube/model';
import type {Move} from '../../../../entities/Cube/model';
import {opposite} from './gripTurns';
import type {LinkedGrip} from './gripTurns';
import {turnFace} from './places';
import type {Places} from './places';

/** A counted move as the centres see it: r is L, and M is R with L'. */
export interface Turn {
  readonly face: number;
  readonly amount: number;
  /** The opposite face turns the other way with it. */
  readonly isSlice: boolean;
  /** Where it stands among the moves, rotations included. */
  readonly moveIndex: number;
}

export interface HeldCube {
  readonly places: Places;
  readonly grip: LinkedGrip;
}

export interface Trace {
  readonly turns: readonly Turn[];
  /** `states[n]` is the cube after n turns. */
  readonly states: readonly Places[];
  readonly end: HeldCube;
}

const SHAPES = new Map(
  Object.entries(FAMILIES).map(([family, {kind, follows}]) => [
    family,
    {kind, position: FACES.indexOf(follows)},
  ]),
);

export function applyTurn(places: Places, turn: Turn, amount: number): Places {
  const turned = turnFace(places, turn.face, amount);
  return turn.isSlice ? turnFace(turned, opposite(turn.face), -amount) : turned;
}

export function traceMoves(start: HeldCube, moves: readonly Move[]): Trace {
  let {places, grip} = start;
  const turns: Turn[] = [];
  const states = [places];
  for (let moveIndex = 0; moveIndex < moves.length; moveIndex++) {
    const {family, amount} = moves[moveIndex];
    const {kind, position} = SHAPES.get(family)!;
    let face = grip.faceAt[position];
    if (kind !== 'face') {
      face = opposite(face);
      grip = grip.rotated[position][amount & 3];
    }
    if (kind !== 'rotation') {
      const turn = {face, amount, isSlice: kind === 'slice', moveIndex};
      places = applyTurn(places, turn, amount);
      turns.push(turn);
      states.push(places);
    }
  }
  return {turns, states, end: {places, grip}};
}
