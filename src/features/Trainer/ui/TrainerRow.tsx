import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseProgress} from '../../../entities/Algorithm/model';
import {Row, Text} from '../../../shared/ui';
import {useDeck} from '../hooks/useDeck';
import {useStyles} from './Trainer.styles';

interface Props {
  progress: readonly CaseProgress[];
  onPress(): void;
}

/** The way into the trainer, with what is waiting there. */
export function TrainerRow({progress, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {cards, due} = useDeck(progress);
  const idle = cards.length > 0 ? t('trainer.caughtUp') : t('trainer.noCards');

  return (
    <Row
      icon="cards-outline"
      title={t('titles.Trainer')}
      detail={due.length > 0 ? t('trainer.due', {count: due.length}) : idle}
      onPress={onPress}
      testID="open-trainer">
      {due.length > 0 && (
        <Text aria-hidden variant="label" tone="onPrimary" style={styles.count}>
          {due.length}
        </Text>
      )}
    </Row>
  );
}
