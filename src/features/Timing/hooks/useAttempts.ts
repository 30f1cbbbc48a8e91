import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Session} from '../../../entities/Session/model';
import {
  draftSolve,
  type Caveat,
  type Solve,
  type TimerEvent,
  type TimerHandle,
} from '../../../entities/Solve/model';
import {newId} from '../../../shared/database';
import type {LocalDate} from '../../../shared/lib';
import {
  useSolveSaving,
  type PhaseReader,
  type SolveSaving,
} from './useSolveSaving';

/** What the next attempt is for. */
export interface Assignment {
  session: Pick<Session, 'id' | 'name'>;
  scramble: string | null;
  challengeDate?: LocalDate;
  onScrambleUsed?(): void;
}

export interface Attempts extends Omit<SolveSaving, 'save'> {
  /** What there is to say of the latest attempt. */
  remark: Caveat | 'misfire' | 'signalLost' | null;
  saveTyped(timeMs: number): void;
}

type Attempt = Assignment & {id: string};

/** Turns what the timer reports into saved solves. */
export function useAttempts(
  timer: TimerHandle,
  assignment: Assignment,
  phasesOf: PhaseReader,
): Attempts {
  const {save, ...saving} = useSolveSaving(assignment.session.id, phasesOf);
  const current = useRef<Attempt>(null);
  const [said, say] = useState<{
    remark: Attempts['remark'];
    about?: Pick<Solve, 'id' | 'penalty'>;
  }>();

  // Once the user has changed or deleted the solve, the last word is theirs.
  const isUntouched =
    said?.about?.id === saving.last?.id &&
    said?.about?.penalty === saving.last?.penalty;

  function saveResult(
    {id, session, scramble, challengeDate}: Attempt,
    result: Pick<Solve, 'timeMs' | 'source'>,
  ): void {
    const solve = draftSolve({
      ...result,
      id,
      sessionId: session.id,
      scramble: scramble ?? '',
      challengeDate: challengeDate ?? null,
      createdAt: Date.now(),
    });
    save({solve, sessionName: session.name});
  }

  const onEvent = useEffectEvent((event: TimerEvent) => {
    const attempt = current.current;
    if (event.type === 'began') {
      current.current = {...assignment, id: newId()};
      say(undefined);
    } else if (event.type === 'misfire' || event.type === 'signalLost') {
      say({remark: event.type});
    } else if (attempt && event.type === 'expired') {
      saveResult(attempt, event.result);
    } else if (attempt && event.type === 'corrected' && isUntouched) {
      saveResult(attempt, event.result);
      say(undefined);
    } else if (attempt && event.type === 'finished') {
      saveResult(attempt, event.result);
      say({
        remark: event.caveat,
        about: {id: attempt.id, penalty: event.result.penalty},
      });
      attempt.onScrambleUsed?.();
    }
  });
  useEffect(() => timer.onEvent(event => onEvent(event)), [timer]);

  return {
    ...saving,
    remark: said && (!said.about || isUntouched) ? said.remark : null,
    saveTyped(timeMs) {
      saveResult({...assignment, id: newId()}, {timeMs, source: 'typed'});
      say(undefined);
      assignment.onScrambleUsed?.();
    },
  };
}
