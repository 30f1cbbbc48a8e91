import type {ReactElement} from 'react';
import {SolveLoader} from '../../features/Reconstruction';
import type {ScreenProps} from '../../shared/navigation';
import {Editor} from './components/Editor';

export function ReconstructionEditorScreen({
  route,
}: ScreenProps<'ReconstructionEditor'>): ReactElement {
  return (
    <SolveLoader id={route.params.solveId}>
      {solve => <Editor key={solve.id} solve={solve} />}
    </SolveLoader>
  );
}
