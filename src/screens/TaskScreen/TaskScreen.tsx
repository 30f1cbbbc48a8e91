import {useLayoutEffect, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TaskName} from '../../entities/TaskResult/model';
import {FineMotor} from '../../features/FineMotor';
import {LineAngle} from '../../features/LineAngle';
import {MemoryMatch} from '../../features/MemoryMatch';
import {TowerOfLondon} from '../../features/TowerOfLondon';
import type {ScreenProps} from '../../shared/navigation';
import {CubeTask} from './components/CubeTask';
import {Instructions} from './components/Instructions';
import {Result} from './components/Result';
import {useTaskRun, type Outcome} from './hooks/useTaskRun';

const TASK_VIEWS: Record<
  TaskName,
  ComponentType<{onFinish(outcome: Outcome): void}>
> = {
  tol: TowerOfLondon,
  angle: LineAngle,
  memory: MemoryMatch,
  motor: FineMotor,
  cubeplan: CubeTask,
};

export function TaskScreen({
  route,
  navigation,
}: ScreenProps<'Task'>): ReactElement {
  const {t} = useTranslation();
  const {task} = route.params;
  const {stage, start, finish, save} = useTaskRun(task);
  const title = t(`task.${task}.name`);
  // On iOS a stroke to the right would otherwise swipe the task away.
  const gestureEnabled = stage.name !== 'running';
  const TaskView = TASK_VIEWS[task];

  useLayoutEffect(
    () =>
      navigation.setOptions({title, gestureEnabled, orientation: 'portrait'}),
    [navigation, title, gestureEnabled],
  );

  switch (stage.name) {
    case 'instructions':
      return (
        <Instructions
          task={task}
          interrupted={stage.interrupted}
          onStart={start}
        />
      );
    case 'running':
      return <TaskView onFinish={finish} />;
    case 'finished':
      return (
        <Result
          result={stage.result}
          status={stage.status}
          onSave={() => save(stage.result)}
          onAgain={start}
          onDone={() => navigation.goBack()}
        />
      );
  }
}
