import {LEAST_EASE} from '../../../entities/Algorithm/model';
import type {Grade, ReviewCard} from '../../../entities/Algorithm/model';

export type Schedule = Pick<ReviewCard, 'ease' | 'intervalDays' | 'reps'>;

const NEW_CARD: Schedule = {ease: 2.5, intervalDays: 0, reps: 0};
const FIRST_INTERVALS = [1, 6];
/** Keeps the due date a real date, whatever an imported card holds. */
const LONGEST_INTERVAL = 36500;

/** In hundredths, so that steps add up exactly and a half rounds up. */
const EASE_CHANGE: Record<Grade, number> = {
  again: -20,
  hard: -15,
  good: 0,
  easy: 15,
};

/** SM-2. Hard and Easy climb as Good does, with the ease that they leave. */
export function nextSchedule(card: Schedule | null, grade: Grade): Schedule {
  const {ease, intervalDays, reps} = card ?? NEW_CARD;
  const hundredths = Math.max(
    LEAST_EASE * 100,
    Math.round(ease * 100) + EASE_CHANGE[grade],
  );
  if (grade === 'again') {
    return {ease: hundredths / 100, intervalDays: 1, reps: 0};
  }
  const grown = Math.round((Math.max(1, intervalDays) * hundredths) / 100);
  return {
    ease: hundredths / 100,
    intervalDays: FIRST_INTERVALS[reps] ?? Math.min(grown, LONGEST_INTERVAL),
    reps: reps + 1,
  };
}
