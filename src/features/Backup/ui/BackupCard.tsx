import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Card, Notice, Row, useTheme} from '../../../shared/ui';
import {useExport} from '../hooks/useExport';
import {useImport} from '../hooks/useImport';
import {MAX_FILE_MB, type PhasesOf} from '../model';
import {ImportDialog} from './ImportDialog';

interface Props {
  /** Reconstructs an imported solve that has moves. */
  phasesOf: PhasesOf;
}

export function BackupCard({phasesOf}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {status, start} = useExport();
  const {stage, pick, confirm, close} = useImport(phasesOf);
  const isExporting = status === 'busy';

  return (
    <Card title={t('backup.title')}>
      <Row
        testID="backup-export"
        icon="tray-arrow-up"
        title={t('backup.export')}
        detail={t(
          isExporting ? 'backup.working.exporting' : 'backup.exportHint',
        )}
        onPress={isExporting ? undefined : start}>
        {isExporting && (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </Row>
      {status === 'failed' && (
        <Notice tone="danger" text={t('backup.exportFailed')} />
      )}
      <Row
        testID="backup-import"
        icon="tray-arrow-down"
        title={t('backup.import')}
        detail={t('backup.importHint', {limit: MAX_FILE_MB})}
        onPress={pick}
      />
      {stage && (
        <ImportDialog stage={stage} onConfirm={confirm} onClose={close} />
      )}
    </Card>
  );
}
