import {useIsPremium} from '../../../entities/Account';
import type {CaseProgress} from '../../../entities/Algorithm/model';
import type {LocalDate} from '../../../shared/lib';
import {useToday} from '../../../shared/ui';
import {deckOf, dueBy, type DeckCard} from '../model';

interface Deck {
  today: LocalDate;
  cards: DeckCard[];
  due: DeckCard[];
}

export function useDeck(progress: readonly CaseProgress[]): Deck {
  const today = useToday();
  const cards = deckOf(progress, today, useIsPremium());
  return {today, cards, due: dueBy(cards, today)};
}
