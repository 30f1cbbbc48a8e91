import {useEffect, useState} from 'react';
import {PAUSE_MS, useTimeout} from '../../../entities/Task';
import {
  recordTry,
  ROUND_MS,
  startRound,
  WAITING_ROUND,
  type Round,
  type Try,
  type Verdict,
} from '../model';

export interface RoundProps {
  onEnd(tries: readonly Try[]): void;
}

export interface RunningRound extends Round {
  secondsLeft: number;
  start(at: number): void;
  record(verdict: Verdict, at: number): void;
}

export function useRound({onEnd}: RoundProps): RunningRound {
  const [round, setRound] = useState(WAITING_ROUND);
  const [secondsLeft, setSecondsLeft] = useState(ROUND_MS / 1000);
  const {startedAt} = round;

  useEffect(() => {
    if (startedAt !== null) {
      const countdown = setInterval(() => {
        const leftMs = startedAt + ROUND_MS - performance.now();
        setSecondsLeft(Math.max(0, Math.ceil(leftMs / 1000)));
      }, 50);
      return () => clearInterval(countdown);
    }
  }, [startedAt]);

  useTimeout(secondsLeft === 0, PAUSE_MS, () => onEnd(round.tries));

  return {
    ...round,
    secondsLeft,
    start: at => setRound(before => startRound(before, at)),
    record: (verdict, at) => setRound(before => recordTry(before, verdict, at)),
  };
}
