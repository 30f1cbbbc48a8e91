import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import type {ChallengeDay} from '../../../entities/Challenge/model';
import {unsavedSlice} from '../../../features/Timing';
import type {LocalDate} from '../../../shared/lib';
import {useToday} from '../../../shared/ui';

/** Why no attempt at this date's challenge may begin, if none may. */
export function useWhyLocked(
  date: LocalDate,
  day: ChallengeDay | undefined,
): string | undefined {
  const {t} = useTranslation();
  const today = useToday();
  const {solves, failed} = useSelector(unsavedSlice.selectSlice);
  const unsaved = solves.filter(
    ({solve}) => failed && solve.challengeDate === date,
  );

  if (!day) {
    return t('common.loading');
  }
  if (today !== date) {
    return t('challenge.dayOver');
  }
  return day.attemptsLeft > unsaved.length
    ? undefined
    : t('challenge.noneLeft');
}
