import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TaskFrame} from '../../../entities/Task';
import type {TaskProps} from '../../../entities/Task/model';
import {useMemoryRun} from '../hooks/useMemoryRun';
import {ERROR_LIMIT, GRID_PAIRS, gridStatus} from '../model';
import {CardGrid} from './CardGrid';

const TONES = {playing: 'text', cleared: 'success', failed: 'danger'} as const;

export function MemoryMatch(props: TaskProps<'memory'>): ReactElement {
  const {t} = useTranslation();
  const {number, grid, flip} = useMemoryRun(props);
  const status = gridStatus(grid);
  const total = GRID_PAIRS.length;
  return (
    <TaskFrame
      progress={number / total}
      position={t('task.progress', {current: number, total})}
      tally={t('task.memory.errors', {errors: grid.errors, limit: ERROR_LIMIT})}
      prompt={t(`task.memory.status.${status}`, {pairs: grid.faces.length / 2})}
      promptTone={TONES[status]}>
      <CardGrid grid={grid} onFlip={flip} />
    </TaskFrame>
  );
}
