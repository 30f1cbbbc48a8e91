import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChallengeDayQuery} from '../../entities/Challenge';
import {CHALLENGE_SESSION_ID} from '../../entities/Session/model';
import {useTimerState} from '../../entities/Solve';
import {formatTime} from '../../entities/Solve/model';
import {phasesOf} from '../../features/Reconstruction/model';
import {useAttempts} from '../../features/Timing';
import type {ScreenProps} from '../../shared/navigation';
import {Stat} from '../../shared/ui';
import {ScrambleCard} from './components/ScrambleCard';
import {TimerLayout} from './components/TimerLayout';
import {useChosenTimer} from './hooks/useChosenTimer';
import {useWhyLocked} from './hooks/useWhyLocked';

/** The same timer on the day's scramble: no skipping, and no typed times. */
export function ChallengeAttemptScreen({
  navigation,
  route,
}: ScreenProps<'ChallengeAttempt'>): ReactElement {
  const {t} = useTranslation();
  const {date, scramble} = route.params;
  const {data: day} = useChallengeDayQuery(date);
  const lockedBecause = useWhyLocked(date, day);
  const timer = useChosenTimer(lockedBecause !== undefined);
  const idle = useTimerState(timer, ({phase}) => phase === 'idle');
  const session = {id: CHALLENGE_SESSION_ID, name: t('titles.Challenge')};
  const attempts = useAttempts(
    timer,
    {session, scramble, challengeDate: date},
    phasesOf,
  );
  const last = attempts.last?.challengeDate === date ? attempts.last : null;

  useLayoutEffect(
    () =>
      navigation.setOptions({
        headerShown: idle,
        gestureEnabled: idle,
        // A thumb that drifts during the hold must not swipe back.
        fullScreenGestureEnabled: false,
      }),
    [navigation, idle],
  );

  return (
    <TimerLayout
      timer={timer}
      attempts={{...attempts, last}}
      scramble={scramble}
      scrambleCard={<ScrambleCard scramble={scramble} />}
      lockedBecause={lockedBecause}
      figures={
        day && (
          <>
            <Stat label={t('challenge.best')} value={formatTime(day.bestMs)} />
            <Stat
              label={t('challenge.left')}
              value={String(day.attemptsLeft)}
            />
          </>
        )
      }
    />
  );
}
