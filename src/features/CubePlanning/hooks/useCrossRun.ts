import {useEffect, useState} from 'react';
import {useSettings} from '../../../entities/Settings';
import {useTimerState} from '../../../entities/Solve';
import {
  BOUNCE_MS,
  createTimer,
  type TimerHandle,
  type TimerResult,
  type TimerRules,
} from '../../../entities/Solve/model';
import {PAUSE_MS, useTimeout, useTimeSinceShown} from '../../../entities/Task';
import type {TaskProps} from '../../../entities/Task/model';
import {
  scoreCross,
  shortestCrossLength,
  witnessedExecution,
  type Execution,
  type Plan,
} from '../model';

export interface CrossRunProps extends TaskProps<'cubeplan'> {
  scramble: string;
  hasSmartCube: boolean;
  /** The slice-turn count of a smart cube's raw turns. */
  countMoves(moves: string, timeMs: number): number;
}

type Step =
  {name: 'scramble' | 'plan'} | {name: 'execute' | 'report'; plan: Plan};

interface CrossRun {
  step: Step['name'];
  timer: TimerHandle;
  timedMs: number | null;
  usesSmartCube: boolean;
  canTimeByHand: boolean;
  startPlanning(): void;
  statePlan(plannedMoves: number, at: number): void;
  timeByHand(): void;
  /** Null if the user did not get the cross. */
  report(madeMoves: number | null): void;
}

export function useCrossRun({
  scramble,
  hasSmartCube,
  countMoves,
  onFinish,
}: CrossRunProps): CrossRun {
  const {holdMs} = useSettings();
  const [step, setStep] = useState<Step>({name: 'scramble'});
  const [input, setInput] = useState<'cube' | 'hand' | null>(null);
  const [timed, setTimed] = useState<TimerResult | null>(null);
  const sinceShown = useTimeSinceShown(step.name);

  // A cube that drops stays the input until the user chooses the hand.
  if (hasSmartCube && input === null) {
    setInput('cube');
  }
  const usesSmartCube = input === 'cube';
  // Turns made before the plan is stated must not start the clock.
  const source =
    usesSmartCube && step.name === 'execute' ? 'smartcube' : 'screen';
  const rules: TimerRules = {source, inspection: false, holdMs};
  const [timer] = useState(() => createTimer(rules));
  timer.setRules(rules);
  const isIdle = useTimerState(timer, state => state.phase === 'idle');

  useEffect(
    () =>
      timer.onEvent(event => {
        if (event.type === 'finished') {
          setTimed(first => first ?? event.result);
        }
      }),
    [timer],
  );

  function finish(plan: Plan, execution: Execution): void {
    onFinish(scoreCross(shortestCrossLength(scramble), plan, execution));
  }

  useTimeout(timed !== null, PAUSE_MS, () => {
    if (timed && step.name === 'execute') {
      const witnessed = witnessedExecution(timed, countMoves);
      if (witnessed) {
        finish(step.plan, witnessed);
      } else {
        setStep({...step, name: 'report'});
      }
    }
  });

  return {
    step: step.name,
    timer,
    timedMs: timed?.timeMs ?? null,
    usesSmartCube,
    canTimeByHand: usesSmartCube && isIdle && timed === null,
    startPlanning: () => setStep({name: 'plan'}),
    statePlan(plannedMoves, at) {
      const planningMs = sinceShown(at);
      // Sooner, it is the second half of a double tap on the button before.
      if (planningMs >= BOUNCE_MS) {
        setStep({name: 'execute', plan: {plannedMoves, planningMs}});
      }
    },
    timeByHand: () => setInput('hand'),
    report(madeMoves) {
      if (timed && step.name === 'report') {
        finish(step.plan, {
          executionMs: timed.timeMs,
          crossSolved: madeMoves !== null,
          madeMoves,
          countedByCube: false,
        });
      }
    },
  };
}
