import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionsQuery} from '../../../entities/Session';
import {formatTime} from '../../../entities/Solve/model';
import {
  CATEGORY_SIZES,
  type Best,
  type Category,
} from '../../../entities/Solve/model/stats';
import {useFormats} from '../../../shared/i18n';
import {Card, Row, Text} from '../../../shared/ui';

interface Props {
  category: Category;
  best: Best | undefined;
}

export function BestRow({category, best}: Props): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const session = useSessionsQuery().data?.find(
    ({id}) => id === best?.sessionId,
  );
  const detail = best
    ? [formats.date(best.achievedAt), session?.name].filter(Boolean).join(' · ')
    : t('statistics.needsSolves', {size: CATEGORY_SIZES[category]});

  return (
    <Card>
      <Row
        testID={`personal-best-${category}`}
        title={t(`statistics.categories.${category}`)}
        detail={detail}
        onPress={
          best &&
          (() => navigation.navigate('SolveDetail', {solveId: best.solveId}))
        }>
        <Text variant="monoLarge" tone={best ? 'text' : 'muted'}>
          {formatTime(best?.valueMs ?? null)}
        </Text>
      </Row>
    </Card>
  );
}
