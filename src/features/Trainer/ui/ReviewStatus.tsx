import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseProgress} from '../../../entities/Algorithm/model';
import {Row, Text} from '../../../shared/ui';
import {useDeck} from '../hooks/useDeck';
import {useNextReview} from '../hooks/useNextReview';

interface Props {
  progress: CaseProgress;
  onOpenTrainer(): void;
}

/** Where one case stands in the trainer. */
export function ReviewStatus({progress, onOpenTrainer}: Props): ReactElement {
  const {t} = useTranslation();
  const {today, cards} = useDeck([progress]);
  const nextReview = useNextReview(today);

  if (cards.length === 0) {
    return (
      <Text variant="caption" tone="muted" centered>
        {t('trainer.notInDeck')}
      </Text>
    );
  }
  const [{card, dueDate}] = cards;
  return (
    <Row
      icon="cards-outline"
      title={nextReview(dueDate)}
      detail={
        card
          ? t('trainer.interval', {count: card.intervalDays})
          : t('trainer.newCard')
      }
      onPress={onOpenTrainer}
      testID="review-status"
    />
  );
}
