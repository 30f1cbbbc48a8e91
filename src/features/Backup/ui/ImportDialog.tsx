import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Dialog, Text} from '../../../shared/ui';
import type {ImportStage} from '../hooks/useImport';
import {additionsOf, MAX_FILE_MB, type ImportPlan} from '../model';
import {useStyles} from './ImportDialog.styles';
import {PlanSummary} from './PlanSummary';

interface Props {
  stage: ImportStage;
  onConfirm(plan: ImportPlan): void;
  onClose(): void;
}

export function ImportDialog({stage, onConfirm, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const close = {label: t('common.close'), onPress: onClose};

  switch (stage.kind) {
    case 'working': {
      const title = t(`backup.working.${stage.work}`);
      return (
        <Dialog title={title} actions={[]} onDismiss={() => undefined}>
          <View style={styles.bar}>
            <ProgressBar
              aria-label={title}
              animatedValue={stage.share}
              progress={stage.share}
              aria-valuenow={Math.round(stage.share * 100)}
              style={styles.bar}
            />
          </View>
        </Dialog>
      );
    }
    case 'review':
      return (
        <Dialog
          title={t('backup.review', {source: stage.plan.source})}
          onDismiss={onClose}
          actions={
            additionsOf(stage.plan).total === 0
              ? [close]
              : [
                  {label: t('common.cancel'), onPress: onClose},
                  {
                    label: t('backup.import'),
                    kind: 'filled',
                    testID: 'import-confirm',
                    onPress: () => onConfirm(stage.plan),
                  },
                ]
          }>
          <PlanSummary plan={stage.plan} />
        </Dialog>
      );
    case 'stopped':
      return (
        <Dialog
          title={t('backup.notImported')}
          actions={[close]}
          onDismiss={onClose}>
          <Text role="alert">
            {t(`backup.problems.${stage.problem}`, {limit: MAX_FILE_MB})}
          </Text>
        </Dialog>
      );
  }
}
