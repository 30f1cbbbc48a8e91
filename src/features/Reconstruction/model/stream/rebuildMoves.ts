import {allGrips, FACES} from '../../../../entities/Cube/model';
import type {Move} from '../../../../entities/Cube/model';
import type {TurnTime} from '../timing/turnTimes';
import {linkedGrips} from '../tracking/gripTurns';
import type {LinkedGrip} from '../tracking/gripTurns';
import {gesturesAt} from './gestures';
import type {Gesture} from './gestures';
import {rotationsFrom, spellingsOf} from './spellings';
import type {Spelling} from './spellings';
import type {Stream} from './stream';

const DOWN = FACES.indexOf('D');
/** For each turn that leaves the cross's centre off the bottom. */
const TILT_EFFORT = {crossWhole: 6, crossBroken: 0.2};
/** People seldom rotate in the middle of an algorithm. */
const MID_ALGORITHM_ROTATION_EFFORT = 2;
/** A reading this far behind the best one is dropped. */
const HOPELESS_EFFORT = 7;
/** Only readings this near the best one try a rotation. */
const ROTATION_MARGIN = 2;

/** The easiest way found to make the turns so far and end in one grip. */
interface Reading {
  readonly effort: number;
  readonly grip: LinkedGrip;
  readonly last: {move: Move; time: TurnTime | null; before: Reading} | null;
}

/** The readings of the same turns, one for each grip. */
interface Readings {
  readonly byGrip: Reading[];
  leastEffort: number;
}

export interface TimedMoves {
  readonly moves: Move[];
  /** One for each move that is not a rotation. */
  readonly times: TurnTime[];
}

function isUpright(grip: LinkedGrip, {layers}: Stream): boolean {
  return layers === null || grip.faceAt[DOWN] === layers.bottom;
}

function offer(
  readings: Readings,
  before: Reading,
  {move, grip, effort: moveEffort}: Spelling,
  extraEffort: number,
  time: TurnTime | null,
): void {
  const effort = before.effort + moveEffort + extraEffort;
  if (
    effort <= readings.leastEffort + HOPELESS_EFFORT &&
    effort < (readings.byGrip[grip.index]?.effort ?? Infinity)
  ) {
    readings.byGrip[grip.index] = {effort, grip, last: {move, time, before}};
    readings.leastEffort = Math.min(readings.leastEffort, effort);
  }
}

function noReadings(): Readings {
  return {byGrip: [], leastEffort: Infinity};
}

function within(margin: number, {byGrip, leastEffort}: Readings): Reading[] {
  return byGrip.filter(({effort}) => effort <= leastEffort + margin);
}

function addRotations(readings: Readings, stream: Stream, at: number): void {
  const extra = stream.hasCross[at] ? 0 : MID_ALGORITHM_ROTATION_EFFORT;
  for (const reading of within(ROTATION_MARGIN, readings)) {
    for (const rotation of rotationsFrom(reading.grip)) {
      if (isUpright(rotation.grip, stream)) {
        offer(readings, reading, rotation, extra, null);
      }
    }
  }
}

function addGesture(
  into: Readings,
  from: readonly Reading[],
  {turns, length, effort}: Gesture,
  stream: Stream,
  at: number,
): void {
  const {timesMs, hasCross} = stream;
  const time = {firstMs: timesMs[at], lastMs: timesMs[at + length - 1]};
  const tilt =
    TILT_EFFORT[hasCross[at + length] ? 'crossWhole' : 'crossBroken'];
  let readings = from;
  turns.forEach((turn, made) => {
    const isLast = made === turns.length - 1;
    const after: Readings = isLast ? into : noReadings();
    const spellings = spellingsOf(turn);
    for (const reading of readings) {
      for (const spelling of spellings[reading.grip.index]) {
        const extra = isUpright(spelling.grip, stream) ? effort : effort + tilt;
        offer(after, reading, spelling, extra, time);
      }
    }
    readings = isLast ? [] : within(HOPELESS_EFFORT, after);
  });
}

function movesOfReading(end: Reading): TimedMoves {
  const moves: Move[] = [];
  const times: TurnTime[] = [];
  let reading = end;
  for (; reading.last; reading = reading.last.before) {
    moves.push(reading.last.move);
    if (reading.last.time) {
      times.push(reading.last.time);
    }
  }
  const inspection = allGrips()[reading.grip.index].rotation;
  return {moves: [...inspection, ...moves.reverse()], times: times.reverse()};
}

/**
 * A smart cube cannot tell how it is held. Of all the move sequences that it
 * would report as this stream, this finds the one that is easiest on the hands
 * (a shortest path over turns and grips).
 */
export function rebuildMoves(stream: Stream): TimedMoves {
  const after = stream.hasCross.map(noReadings);
  after[0].leastEffort = 0;
  for (const grip of linkedGrips()) {
    if (isUpright(grip, stream)) {
      after[0].byGrip[grip.index] = {effort: 0, grip, last: null};
    }
  }
  stream.turns.forEach((_, at) => {
    addRotations(after[at], stream, at);
    const readings = within(HOPELESS_EFFORT, after[at]);
    for (const gesture of gesturesAt(stream, at)) {
      addGesture(after[at + gesture.length], readings, gesture, stream, at);
    }
  });
  return movesOfReading(within(0, after[stream.turns.length])[0]);
}
