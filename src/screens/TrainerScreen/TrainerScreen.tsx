import type {ReactElement} from 'react';
import {useCaseProgressQuery} from '../../entities/Algorithm';
import {Review} from '../../features/Trainer';
import type {ScreenProps} from '../../shared/navigation';
import {Loaded} from '../../shared/ui';

export function TrainerScreen({
  navigation,
}: ScreenProps<'Trainer'>): ReactElement {
  const query = useCaseProgressQuery();
  return (
    <Loaded query={query}>
      {progress => (
        <Review
          progress={progress}
          onOpenLibrary={() => navigation.popTo('Tabs', {screen: 'Algorithms'})}
        />
      )}
    </Loaded>
  );
}
