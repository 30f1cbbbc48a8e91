import {clamp, createEmitter, type Unsubscribe} from '../../../../shared/lib';
import {clockAt, positionAt, TURN_MS, type Timeline} from './timeline';

const SPEEDS = [1, 0.5, 0.25];

export interface Playback {
  /** Moves made, with a fraction for one under way. */
  readonly position: number;
  /** Below zero during inspection. */
  readonly clockMs: number;
  readonly playing: boolean;
  readonly speed: number;
}

export interface Player {
  state(): Playback;
  subscribe(listener: () => void): Unsubscribe;
  play(): void;
  pause(): void;
  step(direction: 1 | -1): void;
  seek(position: number): void;
  changeSpeed(): void;
}

export function createPlayer(timeline: Timeline): Player {
  const changes = createEmitter();
  const last = timeline.length;
  const restingAt = (position: number): Omit<Playback, 'speed'> => ({
    position,
    clockMs: clockAt(timeline, position),
    playing: false,
  });
  let state: Playback = {...restingAt(0), speed: SPEEDS[0]};
  /** Where the cube will come to rest, so that quick taps add up. */
  let target = 0;
  let frame = 0;

  function update(changed: Partial<Playback>): void {
    state = {...state, ...changed};
    changes.emit();
  }

  function seek(position: number): void {
    cancelAnimationFrame(frame);
    target = position;
    update(restingAt(position));
  }

  /** Calls `advance` each frame, until it says that the target is reached. */
  function animate(advance: (elapsedMs: number) => boolean): void {
    cancelAnimationFrame(frame);
    let lastAt = performance.now();
    frame = requestAnimationFrame(function onFrame() {
      const now = performance.now();
      if (advance(now - lastAt)) {
        seek(target);
      } else {
        lastAt = now;
        frame = requestAnimationFrame(onFrame);
      }
    });
  }

  function turnTo(position: number): void {
    target = clamp(position, 0, last);
    update({playing: false});
    animate(elapsedMs => {
      const gap = target - state.position;
      const stride = (elapsedMs / TURN_MS) * Math.max(1, Math.abs(gap));
      const isThere = stride >= Math.abs(gap);
      if (!isThere) {
        update({position: state.position + Math.sign(gap) * stride});
      }
      return isThere;
    });
  }

  function play(): void {
    if (state.position === last) {
      seek(0);
    }
    update({playing: true});
    animate(elapsedMs => {
      const clockMs = state.clockMs + elapsedMs * state.speed;
      const position = positionAt(timeline, clockMs);
      target = Math.ceil(position);
      update({clockMs, position});
      return position === last;
    });
  }

  return {
    state: () => state,
    subscribe: changes.on,
    play,
    pause: () => seek(target),
    step: direction => turnTo(target + direction),
    seek,
    changeSpeed: () =>
      update({speed: SPEEDS[SPEEDS.indexOf(state.speed) + 1] ?? SPEEDS[0]}),
  };
}
