import {useIsFocused, useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SessionPicker} from '../../features/Sessions';
import {useSessionOverviewQuery} from '../../features/Statistics';
import {Button, EmptyState, Loaded, Screen} from '../../shared/ui';
import {SolveList} from './components/SolveList';
import {useShownSession} from './hooks/useShownSession';
import {useStyles} from './styles';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {sessionId, challenge} = useShownSession();
  // Behind the Timer this screen reads nothing, so it costs a solve nothing.
  const query = useSessionOverviewQuery(
    isFocused && sessionId ? sessionId : skipToken,
  );

  return (
    <Screen scroll={false}>
      <View style={styles.toolbar}>
        <SessionPicker challenge={challenge} />
        <Button
          testID="open-personal-bests"
          kind="tonal"
          icon="trophy-outline"
          label={t('statistics.openBests')}
          onPress={() => navigation.navigate('PersonalBests')}
        />
      </View>
      <Loaded query={query}>
        {overview =>
          overview.totals.solves > 0 ? (
            <SolveList
              key={overview.sessionId}
              overview={overview}
              isFocused={isFocused}
            />
          ) : (
            <EmptyState
              icon="timer-outline"
              title={t('statistics.noSolves')}
              message={t('statistics.noSolvesHint')}
              action={{
                label: t('statistics.toTimer'),
                onPress: () => navigation.navigate('Tabs', {screen: 'Timer'}),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
