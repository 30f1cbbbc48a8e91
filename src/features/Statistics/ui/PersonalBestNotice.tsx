import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CATEGORIES} from '../../../entities/Solve/model/stats';
import {Notice} from '../../../shared/ui';
import {usePersonalBestsQuery} from '../api/statisticsApi';

interface Props {
  solveId: string;
}

/** Names the personal bests that this solve holds, if any. */
export function PersonalBestNotice({solveId}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {data: bests} = usePersonalBestsQuery();
  const held = CATEGORIES.filter(
    category => bests?.[category]?.solveId === solveId,
  );
  if (held.length === 0) {
    return null;
  }
  const categories = held
    .map(category => t(`statistics.categories.${category}`))
    .join(', ');
  return (
    <Notice
      testID="personal-best-notice"
      tone="success"
      icon="trophy-outline"
      text={t('statistics.newBest', {count: held.length, categories})}
    />
  );
}
