import {useLayoutEffect, type ReactElement} from 'react';
import {SolveLoader} from '../../features/Reconstruction';
import type {ScreenProps} from '../../shared/navigation';
import {SolveDetail} from './components/SolveDetail';

export function SolveDetailScreen({
  navigation,
  route,
}: ScreenProps<'SolveDetail'>): ReactElement {
  // On iOS 26 a drag along the player's track would otherwise swipe back.
  useLayoutEffect(
    () => navigation.setOptions({fullScreenGestureEnabled: false}),
    [navigation],
  );

  return (
    <SolveLoader id={route.params.solveId}>
      {solve => <SolveDetail key={solve.id} solve={solve} />}
    </SolveLoader>
  );
}
