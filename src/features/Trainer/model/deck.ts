import {
  isLocked,
  REVIEW_CARDS,
  reviewCardId,
} from '../../../entities/Algorithm/model';
import type {CaseProgress, Grade} from '../../../entities/Algorithm/model';
import {saveRecords, type Transaction} from '../../../shared/database';
import {daysAfter, type LocalDate} from '../../../shared/lib';
import {nextSchedule} from './schedule';

export interface DeckCard extends CaseProgress {
  dueDate: LocalDate;
}

/**
 * The cases being learnt, the longest overdue first. A case has no stored card
 * until it is graded, so starting it on a second phone cannot replace the
 * schedule that the first has built up.
 */
export function deckOf(
  progress: readonly CaseProgress[],
  today: LocalDate,
  isPremium: boolean,
): DeckCard[] {
  return progress
    .filter(
      ({algCase, status}) =>
        status === 'learning' && !isLocked(algCase.set, isPremium),
    )
    .map(entry => ({...entry, dueDate: entry.card?.dueDate ?? today}))
    .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate));
}

export function dueBy(deck: readonly DeckCard[], date: LocalDate): DeckCard[] {
  return deck.filter(({dueDate}) => dueDate <= date);
}

export function gradeCard(
  tx: Transaction,
  {algCase, card}: CaseProgress,
  grade: Grade,
  today: LocalDate,
): Promise<void> {
  const schedule = nextSchedule(card, grade);
  return saveRecords(tx, REVIEW_CARDS, [
    {
      ...schedule,
      id: card?.id ?? reviewCardId(algCase.id),
      caseId: algCase.id,
      dueDate: daysAfter(today, schedule.intervalDays),
      lastGrade: grade,
    },
  ]);
}
