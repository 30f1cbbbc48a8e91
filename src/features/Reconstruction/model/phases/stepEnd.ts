import {turnFace} from '../tracking/places';
import type {Places} from '../tracking/places';
import type {Layers} from './layers';
import type {Progress} from './progress';

/** The point at which one step of a solve ends, or several at once. */
export interface StepEnd {
  /** How many turns had been made. */
  readonly turn: number;
  readonly steps: number;
  /** A bit for each slot that counts as solved here. */
  readonly slots: number;
  /** The cube as the step leaves it: cancelled turn made, cross layer aligned. */
  readonly places: Places;
  /** The step was done partway through its last turn. */
  readonly isMidTurn: boolean;
}

export function stepEndAt(
  turn: number,
  places: Places,
  {offset, corners, edges, steps}: Progress,
  layers: Layers,
): StepEnd {
  return {
    turn,
    steps,
    slots: offset === 0 ? corners & edges : edges,
    places: offset === 0 ? places : turnFace(places, layers.bottom, -offset),
    isMidTurn: false,
  };
}
