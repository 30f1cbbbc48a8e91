import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentSession} from '../../entities/Session';
import {useTimerState} from '../../entities/Solve';
import {phasesOf} from '../../features/Reconstruction/model';
import {useScrambles} from '../../features/Scrambling';
import {PersonalBestNotice} from '../../features/Statistics';
import {
  TypedTimeDialog,
  useAttempts,
  type Assignment,
} from '../../features/Timing';
import {IconButton} from '../../shared/ui';
import {Averages} from './components/Averages';
import {ScrambleCard} from './components/ScrambleCard';
import {TimerLayout} from './components/TimerLayout';
import {useChosenTimer} from './hooks/useChosenTimer';

function SessionTimer({session}: Pick<Assignment, 'session'>): ReactElement {
  const {t} = useTranslation();
  const timer = useChosenTimer();
  const inUse = useTimerState(
    timer,
    ({phase, touch}) => phase !== 'idle' || touch !== 'none',
  );
  const scrambles = useScrambles({paused: !useIsFocused() || inUse});
  const {scramble, next} = scrambles;
  const attempts = useAttempts(
    timer,
    {session, scramble, onScrambleUsed: scramble === null ? undefined : next},
    // Wrapped, so that its code loads at the first stop and not at launch.
    solve => phasesOf(solve),
  );
  const [typing, setTyping] = useState(false);

  return (
    <>
      <TimerLayout
        timer={timer}
        attempts={attempts}
        scramble={scramble}
        scrambleCard={<ScrambleCard scramble={scramble} steps={scrambles} />}
        figures={<Averages sessionId={session.id} />}
        notice={
          attempts.last && <PersonalBestNotice solveId={attempts.last.id} />
        }
        tool={
          <IconButton
            icon="keyboard-outline"
            label={t('timer.typed.title')}
            onPress={() => setTyping(true)}
          />
        }
      />
      {typing && (
        <TypedTimeDialog
          onSave={attempts.saveTyped}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

export function TimerScreen(): ReactElement | null {
  const session = useCurrentSession();
  return session ? <SessionTimer session={session} /> : null;
}
