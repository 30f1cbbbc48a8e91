import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseProgress, Status} from '../../../entities/Algorithm/model';
import {Card, Text} from '../../../shared/ui';
import {useStyles} from './CaseList.styles';
import {CaseRow} from './CaseRow';

interface Props {
  cases: readonly CaseProgress[];
  onOpen(caseId: string): void;
}

/** These rows are drawn at once, and the rest just after. */
const FIRST_SCREENFUL = 8;

export function CaseList({cases, onOpen}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const drawn = useDeferredValue(cases.length, FIRST_SCREENFUL);
  const countOf = (wanted: Status): number =>
    cases.filter(({status}) => status === wanted).length;

  return (
    <Card style={styles.list}>
      <Text variant="caption" tone="muted" style={styles.summary}>
        {t('algorithms.summary', {
          learned: countOf('learned'),
          learning: countOf('learning'),
          total: cases.length,
        })}
      </Text>
      {cases.slice(0, drawn).map(progress => (
        <CaseRow
          key={progress.algCase.id}
          progress={progress}
          onOpen={onOpen}
        />
      ))}
    </Card>
  );
}
