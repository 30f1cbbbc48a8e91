import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CaseDiagram} from '../../../entities/Algorithm';
import {caseName, type CaseProgress} from '../../../entities/Algorithm/model';
import {Tappable, Text} from '../../../shared/ui';
import {useStyles} from './CaseList.styles';

interface Props {
  progress: CaseProgress;
  onOpen(caseId: string): void;
}

function Row({progress, onOpen}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {algCase, status, primaryAlg} = progress;

  return (
    <Tappable
      style={styles.row}
      onPress={() => onOpen(algCase.id)}
      testID={`case-${algCase.id}`}>
      <View aria-hidden>
        <CaseDiagram algCase={algCase} width={72} />
      </View>
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="heading">{caseName(algCase)}</Text>
          {status !== 'notStarted' && (
            <Text
              variant="caption"
              tone={status === 'learned' ? 'success' : 'primary'}
              style={[styles.badge, styles[status]]}>
              {t(`algorithms.statuses.${status}`)}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {t(`algorithms.groups.${algCase.group}`)}
          </Text>
        </View>
        <Text variant="mono">{primaryAlg}</Text>
      </View>
    </Tappable>
  );
}

export const CaseRow = memo(Row);
