import {
  applyMoves,
  isSolved,
  movesOf,
  SOLVED_CUBE,
} from '../../../src/entities/Cube/model';
import {createTimer} from '../../../src/entities/Solve/model';
import {
  createConnection,
  feedTimer,
  scanForCubes,
} from '../../../src/features/SmartCube/model';
import {sensedTurns} from '../hands';
import {createPuzzle} from '../puzzle';
import {createRadio} from '../radio';

export const GAP_MS = 200;
export const SCRAMBLE = "D2 B U' L2 U F D' R2 U F' R' B' L D' B R U' F L D";
export const wait = ms => jest.advanceTimersByTimeAsync(ms);
export const after = moves => applyMoves(SOLVED_CUBE, movesOf(moves));

/** A pretend cube that a scan has found, and the app's real side of it. */
export async function foundCube(firmware) {
  const puzzle = createPuzzle();
  const radio = createRadio(puzzle, [firmware]);
  const permissions = {request: jest.fn(async () => 'granted')};
  const services = {bluetooth: radio.bluetooth, permissions};
  const connection = createConnection(services);
  let device;
  const stop = scanForCubes(services, {onFound: cubes => ([device] = cubes)});
  await wait(500);
  stop();

  async function turn(moves, gapMs = GAP_MS) {
    for (const move of typeof moves === 'string'
      ? sensedTurns(movesOf(moves))
      : moves) {
      await wait(gapMs);
      puzzle.turn(move);
      await wait(0);
    }
  }

  async function connect(to = device) {
    connection.connect(to);
    await wait(10000);
  }

  return {
    radio,
    services,
    connection,
    device,
    turn,
    connect,
    status: connection.getStatus,
  };
}

export async function timedCube(
  firmware,
  {inspection = true, isDone = isSolved} = {},
) {
  const rig = await foundCube(firmware);
  await rig.connect();
  const timer = createTimer({source: 'smartcube', inspection, holdMs: 0});
  const results = [];
  timer.onEvent(event => {
    if (event.type === 'finished') {
      results.push(event.result);
    } else if (event.type === 'corrected') {
      results[results.length - 1] = event.result;
    }
  });
  const onNoCube = jest.fn();
  feedTimer(rig.connection, timer, () => ({
    scrambled: after(SCRAMBLE),
    isDone,
    onNoCube,
  }));

  function tap() {
    timer.send({type: 'press', at: performance.now()});
    timer.send({type: 'release', at: performance.now()});
  }

  return {...rig, results, onNoCube, tap, phase: () => timer.getState().phase};
}

export async function inspectedCube(firmware, options) {
  const rig = await timedCube(firmware, options);
  await rig.turn(SCRAMBLE);
  await wait(1000);
  rig.tap();
  return rig;
}
