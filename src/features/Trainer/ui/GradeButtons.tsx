import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GRADES} from '../../../entities/Algorithm/model';
import type {Grade, ReviewCard} from '../../../entities/Algorithm/model';
import {Tappable, Text} from '../../../shared/ui';
import {nextSchedule} from '../model';
import {useStyles} from './Trainer.styles';

interface Props {
  card: ReviewCard | null;
  onGrade(grade: Grade): void;
}

/** Long enough that a double tap does not grade the next card unseen. */
const PAUSE_MS = 400;

export function GradeButtons({card, onGrade}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isPaused, setPaused] = useState(true);
  useEffect(() => {
    const pause = setTimeout(() => setPaused(false), PAUSE_MS);
    return () => clearTimeout(pause);
  }, []);

  return (
    <View role="group" aria-label={t('trainer.grade')} style={styles.grades}>
      {GRADES.map(grade => (
        <Tappable
          key={grade}
          disabled={isPaused}
          style={[styles.grade, grade === 'good' && styles.usualGrade]}
          onPress={() => onGrade(grade)}
          testID={`grade-${grade}`}>
          <Text
            variant="heading"
            tone={grade === 'good' ? 'onPrimary' : 'primary'}>
            {t(`trainer.grades.${grade}`)}
          </Text>
          <Text
            variant="caption"
            tone={grade === 'good' ? 'onPrimary' : 'muted'}>
            {t('trainer.days', {count: nextSchedule(card, grade).intervalDays})}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
