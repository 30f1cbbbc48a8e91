import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSolveQuery} from '../../../entities/Solve';
import type {Solve} from '../../../entities/Solve/model';
import {EmptyState, Loaded} from '../../../shared/ui';

interface Props {
  id: string;
  children(solve: Solve): ReactNode;
}

/** The solve that a screen is about, which another device may have deleted. */
export function SolveLoader({id, children}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Loaded query={useSolveQuery(id)}>
      {solve =>
        solve ? (
          children(solve)
        ) : (
          <EmptyState
            icon="trash-can-outline"
            title={t('solve.deleted')}
            action={{
              label: t('common.back'),
              onPress: () => navigation.goBack(),
            }}
          />
        )
      }
    </Loaded>
  );
}
