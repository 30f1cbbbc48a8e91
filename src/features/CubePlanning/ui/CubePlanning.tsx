import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Cube} from '../../../entities/Cube/model';
import {formatTime, type TimerHandle} from '../../../entities/Solve/model';
import {NumberKeys, TaskFrame} from '../../../entities/Task';
import {Button, Card, Text, useTheme} from '../../../shared/ui';
import {useCrossRun, type CrossRunProps} from '../hooks/useCrossRun';
import {hasCross} from '../model';
import {CrossCase} from './CrossCase';
import {useStyles} from './CubePlanning.styles';

const STEPS = ['scramble', 'plan', 'execute', 'report'];
const MOST_MOVES = 20;

interface Props extends CrossRunProps {
  Pad: ComponentType<{
    timer: TimerHandle;
    idleText: string;
    lockedBecause?: string;
    widthTaken: number;
  }>;
  CubeInput: ComponentType<CubeInputProps>;
}

export interface CubeInputProps {
  timer: TimerHandle;
  scramble: string;
  scrambledText?: string;
  isDone?(cube: Cube): boolean;
}

export function CubePlanning({Pad, CubeInput, ...props}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {space} = useTheme();
  const run = useCrossRun(props);
  const {step, timer, timedMs, usesSmartCube} = run;
  const {scramble} = props;
  const current = STEPS.indexOf(step) + 1;
  const frame = {
    progress: current / STEPS.length,
    position: t('task.progress', {current, total: STEPS.length}),
    prompt: t(`task.cubeplan.prompts.${step}`),
  };

  switch (step) {
    case 'scramble':
      return (
        <TaskFrame
          {...frame}
          footer={
            <Button
              testID="start-planning"
              label={t('task.cubeplan.startPlanning')}
              onPress={run.startPlanning}
            />
          }>
          {usesSmartCube && (
            <CubeInput
              timer={timer}
              scramble={scramble}
              scrambledText={t('task.cubeplan.scrambled')}
            />
          )}
          <CrossCase scramble={scramble} withMoves />
        </TaskFrame>
      );
    case 'plan':
      return (
        <TaskFrame {...frame}>
          <CrossCase scramble={scramble} />
          <Text centered>{t('task.cubeplan.howMany')}</Text>
          <NumberKeys count={MOST_MOVES} onPick={run.statePlan} />
        </TaskFrame>
      );
    case 'execute':
      return (
        <TaskFrame {...frame} scroll={false}>
          {usesSmartCube && timedMs === null && (
            <CubeInput timer={timer} scramble={scramble} isDone={hasCross} />
          )}
          <Card style={styles.pad}>
            <Pad
              timer={timer}
              idleText={formatTime(timedMs ?? 0)}
              lockedBecause={
                timedMs === null ? undefined : t('task.cubeplan.stopped')
              }
              widthTaken={2 * space.lg}
            />
          </Card>
          {run.canTimeByHand && (
            <Button
              kind="plain"
              label={t('task.cubeplan.byHand')}
              onPress={run.timeByHand}
            />
          )}
        </TaskFrame>
      );
    case 'report':
      return (
        <TaskFrame {...frame}>
          <Card style={styles.stage}>
            <Text variant="caption" tone="muted">
              {t('task.metrics.executionMs')}
            </Text>
            <Text variant="clock">{formatTime(timedMs)}</Text>
          </Card>
          <NumberKeys count={MOST_MOVES} onPick={run.report} />
          <Button
            kind="plain"
            label={t('task.cubeplan.noCross')}
            onPress={() => run.report(null)}
          />
        </TaskFrame>
      );
  }
}
