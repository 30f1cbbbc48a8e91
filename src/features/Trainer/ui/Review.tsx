import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseProgress, Grade} from '../../../entities/Algorithm/model';
import {useWrite} from '../../../shared/api';
import {daysAfter} from '../../../shared/lib';
import {EmptyState, Screen, Text} from '../../../shared/ui';
import {useDeck} from '../hooks/useDeck';
import {useNextReview} from '../hooks/useNextReview';
import {dueBy, gradeCard} from '../model';
import {Flashcard} from './Flashcard';
import {GradeButtons} from './GradeButtons';

interface Props {
  progress: readonly CaseProgress[];
  onOpenLibrary(): void;
}

export function Review({progress, onOpenLibrary}: Props): ReactElement {
  const {t} = useTranslation();
  const write = useWrite();
  const {today, cards, due} = useDeck(progress);
  const nextReview = useNextReview(today);
  const [earlyIds, setEarlyIds] = useState<string[]>([]);
  const early = cards.filter(({algCase}) => earlyIds.includes(algCase.id));
  const current = due[0] ?? early[0];

  async function grade(given: Grade): Promise<void> {
    if (await write(tx => gradeCard(tx, current, given, today))) {
      setEarlyIds(ids => ids.filter(id => id !== current.algCase.id));
    }
  }

  if (cards.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="cards-outline"
          title={t('trainer.noCards')}
          message={t('trainer.howToGetCards')}
          action={{label: t('trainer.chooseCases'), onPress: onOpenLibrary}}
        />
      </Screen>
    );
  }
  if (!current) {
    const soon = dueBy(cards, daysAfter(today, 1));
    const reviewEarly = {
      label: t('trainer.reviewEarly', {count: soon.length}),
      onPress: () => setEarlyIds(soon.map(({algCase}) => algCase.id)),
    };
    return (
      <Screen>
        <EmptyState
          icon="check-all"
          title={t('trainer.caughtUp')}
          message={nextReview(cards[0].dueDate)}
          action={soon.length > 0 ? reviewEarly : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen
      key={current.algCase.id}
      footer={<GradeButtons card={current.card} onGrade={grade} />}>
      <Text role="status" variant="label" tone="muted" centered>
        {due.length > 0
          ? t('trainer.due', {count: due.length})
          : t('trainer.dueTomorrow', {count: early.length})}
      </Text>
      <Flashcard progress={current} />
    </Screen>
  );
}
