import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useChallengeDayQuery} from '../../entities/Challenge';
import {CubeNet, ScrambleText} from '../../entities/Cube';
import {formatTime} from '../../entities/Solve/model';
import {useFormats} from '../../shared/i18n';
import {
  Button,
  Card,
  Loaded,
  Notice,
  Screen,
  Stat,
  StatRow,
  Text,
  useToday,
} from '../../shared/ui';
import {AttemptList} from './components/AttemptList';
import {useDailyScrambleQuery} from './hooks/useDailyScramble';
import {useStyles} from './styles';

export function ChallengeScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const navigation = useNavigation();
  const date = useToday();
  const dayQuery = useChallengeDayQuery(date);
  const scrambleQuery = useDailyScrambleQuery(date);
  // After midnight, `data` is still yesterday's until today's has been found.
  const scramble = scrambleQuery.currentData;
  const attemptsLeft = dayQuery.currentData?.attemptsLeft;

  const footer = (
    <>
      {attemptsLeft === 0 && <Notice text={t('challenge.noneLeft')} />}
      <Button
        testID="challenge-start"
        icon="timer-outline"
        label={t('challenge.start')}
        disabled={!scramble || !attemptsLeft}
        onPress={() =>
          scramble && navigation.navigate('ChallengeAttempt', {date, scramble})
        }
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Card title={formats.date(parseISO(date))}>
        <Text tone="muted">{t('challenge.rules')}</Text>
        <Loaded query={{...scrambleQuery, data: scramble}}>
          {moves => (
            <View style={styles.scramble}>
              <ScrambleText testID="challenge-scramble" scramble={moves} />
              <CubeNet
                scramble={moves}
                width={132}
                label={t('timer.scrambledCube')}
              />
            </View>
          )}
        </Loaded>
      </Card>
      <Loaded query={dayQuery}>
        {day => (
          <Card>
            <StatRow>
              <Stat
                testID="challenge-best"
                label={t('challenge.best')}
                value={formatTime(day.bestMs)}
              />
              <Stat
                testID="challenge-left"
                label={t('challenge.left')}
                value={String(day.attemptsLeft)}
              />
              <Stat
                testID="challenge-streak"
                label={t('challenge.streak')}
                value={formats.number(day.streak)}
              />
            </StatRow>
            <AttemptList attempts={day.attempts} />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
