import {useEffect, useState} from 'react';
import {
  TASK_RESULTS,
  type TaskName,
  type TaskResult,
} from '../../../entities/TaskResult/model';
import {useServices, useWrite} from '../../../shared/api';
import {newId, saveRecords, type Draft} from '../../../shared/database';
import {onAppActiveChange} from '../../../shared/ui';

export type Outcome = Pick<TaskResult, 'score' | 'metrics'>;

export interface Finished {
  name: 'finished';
  result: Draft<TaskResult>;
  status: 'saving' | 'saved' | 'failed';
}

type Stage =
  | {name: 'instructions'; interrupted: boolean}
  | {name: 'running'; startedAt: number}
  | Finished;

interface TaskRun {
  stage: Stage;
  start(): void;
  finish(outcome: Outcome): void;
  save(result: Draft<TaskResult>): void;
}

export function useTaskRun(task: TaskName): TaskRun {
  const write = useWrite();
  const {keepAwake} = useServices();
  const [stage, setStage] = useState<Stage>({
    name: 'instructions',
    interrupted: false,
  });
  const isRunning = stage.name === 'running';

  useEffect(
    () => (isRunning ? keepAwake.hold() : undefined),
    [isRunning, keepAwake],
  );

  useEffect(() => {
    if (isRunning) {
      return onAppActiveChange(active => {
        if (!active) {
          setStage({name: 'instructions', interrupted: true});
        }
      });
    }
  }, [isRunning]);

  async function save(result: Draft<TaskResult>): Promise<void> {
    setStage({name: 'finished', result, status: 'saving'});
    const saved = await write(tx => saveRecords(tx, TASK_RESULTS, [result]));
    setStage({name: 'finished', result, status: saved ? 'saved' : 'failed'});
  }

  return {
    stage,
    save,
    start: () => setStage({name: 'running', startedAt: performance.now()}),
    finish(outcome) {
      if (isRunning) {
        const durationMs = Math.round(performance.now() - stage.startedAt);
        save({
          ...outcome,
          id: newId(),
          task,
          durationMs,
          createdAt: Date.now(),
        });
      }
    },
  };
}
