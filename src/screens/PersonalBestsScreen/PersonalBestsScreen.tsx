import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CATEGORIES} from '../../entities/Solve/model/stats';
import {usePersonalBestsQuery} from '../../features/Statistics';
import type {ScreenProps} from '../../shared/navigation';
import {EmptyState, Loaded, Screen, Text} from '../../shared/ui';
import {BestRow} from './components/BestRow';

export function PersonalBestsScreen({
  navigation,
}: ScreenProps<'PersonalBests'>): ReactElement {
  const {t} = useTranslation();
  const query = usePersonalBestsQuery();
  return (
    <Screen>
      <Loaded query={query}>
        {bests =>
          bests.single ? (
            <>
              {CATEGORIES.map(category => (
                <BestRow
                  key={category}
                  category={category}
                  best={bests[category]}
                />
              ))}
              <Text variant="caption" tone="muted" centered>
                {t('statistics.bestsRule')}
              </Text>
            </>
          ) : (
            <EmptyState
              icon="trophy-outline"
              title={t('statistics.noBests')}
              message={t('statistics.noBestsHint')}
              action={{
                label: t('statistics.toTimer'),
                onPress: () => navigation.popTo('Tabs', {screen: 'Timer'}),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
