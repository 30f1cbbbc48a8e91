import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {
  useSolveLinesQuery,
  type SessionOverview,
} from '../../../features/Statistics';
import {Loaded} from '../../../shared/ui';
import {PAGE, useScrollPlace} from '../hooks/useScrollPlace';
import {useStyles} from '../styles';
import {ListHeader} from './ListHeader';
import {SolveRow} from './SolveRow';

interface Props {
  overview: SessionOverview;
  isFocused: boolean;
}

const BY_OFFSET = {disabled: true};

/** Newest first. The list holds only numbers; rows are read as they come near. */
export function SolveList({overview, isFocused}: Props): ReactElement | null {
  const styles = useStyles();
  const {sessionId, totals} = overview;
  const {list, place, page, onScroll} = useScrollPlace();
  const numbers = useMemo(
    () => Array.from({length: totals.solves}, (_, at) => totals.solves - at),
    [totals.solves],
  );
  const query = useSolveLinesQuery(
    {
      sessionId,
      first: Math.max(1, totals.solves + 1 - (page + 2) * PAGE),
      count: 3 * PAGE,
    },
    {skip: !isFocused},
  );

  // A browser measures covered rows as zero high, and FlashList draws them all.
  if (!isFocused && Platform.OS === 'web') {
    return null;
  }
  return (
    <View style={styles.list}>
      <Loaded query={query}>
        {lines => (
          <FlashList
            ref={list}
            testID="history-list"
            data={numbers}
            renderItem={({item}) => (
              <SolveRow line={lines[item - lines[0]?.number]} />
            )}
            ListHeaderComponent={<ListHeader overview={overview} />}
            contentContainerStyle={styles.listContent}
            maintainVisibleContentPosition={BY_OFFSET}
            initialScrollIndex={
              place.current && Math.min(place.current.index, totals.solves - 1)
            }
            initialScrollIndexParams={place.current}
            onScroll={onScroll}
          />
        )}
      </Loaded>
    </View>
  );
}
