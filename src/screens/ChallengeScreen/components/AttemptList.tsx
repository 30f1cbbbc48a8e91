import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChallengeDay} from '../../../entities/Challenge/model';
import {formatResult} from '../../../entities/Solve/model';
import {Row, Text} from '../../../shared/ui';

export function AttemptList({
  attempts,
}: Pick<ChallengeDay, 'attempts'>): ReactElement[] {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return attempts.map((solve, at) => {
    const title = t('challenge.attempt', {number: at + 1});
    return solve ? (
      <Row
        key={title}
        title={title}
        onPress={() => navigation.navigate('SolveDetail', {solveId: solve.id})}>
        <Text variant="mono">{formatResult(solve)}</Text>
      </Row>
    ) : (
      <Row key={title} title={title}>
        <Text tone="muted">{t('solve.deleted')}</Text>
      </Row>
    );
  });
}
