import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isSolved, movesOf, type Cube} from '../../../entities/Cube/model';
import {useTimerState} from '../../../entities/Solve';
import type {TimerHandle} from '../../../entities/Solve/model';
import {useCubeConnected} from '../hooks/useCubeConnected';
import {useTimerFeed} from '../hooks/useTimerFeed';
import {createScrambleGuide} from '../model';
import {NoCubeStrip} from './NoCubeStrip';
import {ScrambleGuidance} from './ScrambleGuidance';

interface Props {
  timer: TimerHandle;
  scramble: string | null;
  /** The state that stops the clock, if not the solved one. */
  isDone?(cube: Cube): boolean;
  /** What to say once the cube is scrambled, if not how to start. */
  scrambledText?: string;
  onOpenDevices(): void;
}

/** Must stay mounted through a solve, during which it shows nothing. */
export function SmartCubeInput({
  timer,
  scramble,
  isDone = isSolved,
  scrambledText,
  onOpenDevices,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const isConnected = useCubeConnected();
  const guide = useMemo(
    () => (scramble ? createScrambleGuide(movesOf(scramble)) : null),
    [scramble],
  );
  useTimerFeed(timer, guide?.scrambled ?? null, isDone);
  const isIdle = useTimerState(timer, state => state.phase === 'idle');
  const hasInspection = useTimerState(timer, () => timer.getRules().inspection);

  if (!isIdle) {
    return null;
  }
  return isConnected ? (
    <ScrambleGuidance
      guide={guide}
      scrambledText={
        scrambledText ??
        t(`smartCube.guide.${hasInspection ? 'tapToInspect' : 'turnToStart'}`)
      }
    />
  ) : (
    <NoCubeStrip onOpenDevices={onOpenDevices} />
  );
}
