import {daysAfter, type LocalDate} from '../../../shared/lib';

/**
 * Days in a row with an attempt. Today is not missed until it is over, and
 * after travelling west the latest attempt can be dated tomorrow.
 */
export function streakOf(
  attempted: ReadonlySet<LocalDate>,
  today: LocalDate,
): number {
  let day = [1, 0, -1]
    .map(offset => daysAfter(today, offset))
    .find(date => attempted.has(date));
  let streak = 0;
  while (day !== undefined && (attempted.has(day) || day === today)) {
    streak += Number(attempted.has(day));
    day = daysAfter(day, -1);
  }
  return streak;
}
