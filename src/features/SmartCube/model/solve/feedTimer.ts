import {formatTimedMoves, type Cube} from '../../../../entities/Cube/model';
import {
  MAX_MOVES_LENGTH,
  type TimerHandle,
} from '../../../../entities/Solve/model';
import type {Unsubscribe} from '../../../../shared/lib';
import type {CubeConnection} from '../connection/createConnection';
import type {CubeEvent, CubeTurn} from '../connection/types';
import {timeTurns} from './timeline';

/** As many as the stored text is sure to hold. */
const MOST_TURNS = Math.floor(MAX_MOVES_LENGTH / "R2'@86400000 ".length);

export interface SolveBrief {
  /** The state that the shown scramble leads to. */
  scrambled: Cube | null;
  isDone(cube: Cube): boolean;
  /** Inspection was called off, since no cube could have ended it. */
  onNoCube(): void;
}

interface Recording {
  turns: CubeTurn[];
  startState: Cube | null;
  incomplete: boolean;
}

type TurnEvent = Extract<CubeEvent, {type: 'turn'}>;

/** Starts and stops a timer from a cube's turns, and hands it the moves. */
export function feedTimer(
  connection: CubeConnection,
  timer: TimerHandle,
  brief: () => SolveBrief,
): Unsubscribe {
  let recording: Recording | null = null;

  function startsSolve({turn, before, cube}: TurnEvent): boolean {
    const {phase, inspectedAt} = timer.getState();
    if (phase === 'inspecting') {
      // The end of the scramble can arrive after the tap.
      return turn.atMs >= (inspectedAt ?? 0) && cube !== brief().scrambled;
    }
    return phase === 'idle' && before === brief().scrambled;
  }

  function start({turn, before}: TurnEvent): void {
    timer.send({type: 'deviceStart', at: turn.atMs});
    if (timer.getState().phase === 'running') {
      const startState = before === brief().scrambled ? null : before;
      recording = {turns: [], startState, incomplete: false};
    }
  }

  /** Gives the time of the last turn. */
  function sendMoves({turns, startState, incomplete}: Recording): number {
    const times = timeTurns(turns);
    const moves = turns
      .slice(0, MOST_TURNS)
      .map(({move}, i) => ({...move, atMs: times[i]}));
    timer.send({
      type: 'capture',
      capture: {
        moves: formatTimedMoves(moves),
        startState,
        incomplete: incomplete || turns.length > MOST_TURNS,
      },
    });
    return times[times.length - 1];
  }

  function onEvent(event: CubeEvent): void {
    if (event.type === 'turn' && startsSolve(event)) {
      start(event);
    }
    if (!recording) {
      return;
    }
    if (event.type === 'disconnected') {
      recording = null;
      timer.send({type: 'deviceLost'});
    } else if (event.type === 'turn') {
      recording.turns.push(event.turn);
      const timeMs = sendMoves(recording);
      if (brief().isDone(event.cube)) {
        timer.send({type: 'deviceStop', at: event.turn.atMs, timeMs});
      }
    } else {
      recording.incomplete = true;
      sendMoves(recording);
      // The last turn may be among the lost, so only this report proves the end.
      if (brief().isDone(event.cube)) {
        const timeMs = event.atMs - timer.getState().startedAt;
        timer.send({type: 'deviceStop', at: event.atMs, timeMs});
      }
    }
  }

  function onChange(): void {
    const {phase, disputed} = timer.getState();
    if (phase !== 'running' && !disputed) {
      recording = null;
    }
    if (
      phase === 'inspecting' &&
      connection.getStatus().phase !== 'connected'
    ) {
      timer.send({type: 'cancel', at: performance.now()});
      brief().onNoCube();
    }
  }

  const stops = [
    connection.onEvent(onEvent),
    connection.subscribe(onChange),
    timer.subscribe(onChange),
  ];
  return () => {
    stops.forEach(stop => stop());
    onEvent({type: 'disconnected'});
  };
}
