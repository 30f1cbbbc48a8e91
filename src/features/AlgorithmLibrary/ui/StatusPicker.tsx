import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUSES, type CaseProgress} from '../../../entities/Algorithm/model';
import {useWrite} from '../../../shared/api';
import {Segmented} from '../../../shared/ui';
import {setStatus} from '../model';

export function StatusPicker({
  progress,
}: {
  progress: CaseProgress;
}): ReactElement {
  const {t} = useTranslation();
  const write = useWrite();
  return (
    <Segmented
      label={t('algorithms.status')}
      options={STATUSES.map(value => ({
        value,
        label: t(`algorithms.statuses.${value}`),
      }))}
      value={progress.status}
      onChange={status => write(tx => setStatus(tx, progress.algCase, status))}
    />
  );
}
