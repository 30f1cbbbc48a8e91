import type {ReactElement} from 'react';
import {SolveLoader} from '../../features/Reconstruction';
import type {ScreenProps} from '../../shared/navigation';
import {SolveDetail} from './components/SolveDetail';

export function SolveDetailScreen({
  route,
}: ScreenProps<'SolveDetail'>): ReactElement {
  return (
    <SolveLoader id={route.params.solveId}>
      {solve => <SolveDetail key={solve.id} solve={solve} />}
    </SolveLoader>
  );
}
