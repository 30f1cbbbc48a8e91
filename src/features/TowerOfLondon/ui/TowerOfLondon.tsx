import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {TaskFrame} from '../../../entities/Task';
import type {TaskProps} from '../../../entities/Task/model';
import {Card, Text, type Tone} from '../../../shared/ui';
import {useTowerRun} from '../hooks/useTowerRun';
import {reachedGoal, SCORED_PROBLEMS, type Attempt} from '../model';
import {Pegs} from './Pegs';
import {useStyles} from './TowerOfLondon.styles';

function promptOf(attempt: Attempt, t: TFunction): [string, Tone] {
  if (reachedGoal(attempt)) {
    return [t('task.tol.solved', {moves: attempt.moves}), 'success'];
  }
  return attempt.refused
    ? [t('task.tol.pegFull'), 'danger']
    : [t('task.tol.minimum', {minimum: attempt.problem.minimum}), 'text'];
}

export function TowerOfLondon(props: TaskProps<'tol'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {number, attempt, tap} = useTowerRun(props);
  const [prompt, tone] = promptOf(attempt, t);
  const ballSize = Math.min(72, Math.floor(useWindowDimensions().height / 13));

  return (
    <TaskFrame
      progress={number / SCORED_PROBLEMS}
      position={
        number === 0
          ? t('task.tol.practice')
          : t('task.progress', {current: number, total: SCORED_PROBLEMS})
      }
      tally={t('task.tol.moves', {moves: attempt.moves})}
      prompt={prompt}
      promptTone={tone}>
      <Card style={styles.goal}>
        <Text variant="label" tone="muted" style={styles.goalName}>
          {t('task.tol.goal')}
        </Text>
        <Pegs
          tower={attempt.problem.goal}
          ballSize={Math.floor(ballSize * 0.7)}
        />
      </Card>
      <Card style={styles.board}>
        <Pegs
          tower={attempt.tower}
          lifted={attempt.lifted}
          ballSize={ballSize}
          onTap={tap}
        />
      </Card>
    </TaskFrame>
  );
}
