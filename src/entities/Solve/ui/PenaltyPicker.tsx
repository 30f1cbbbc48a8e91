import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../../shared/ui';
import {isUnstarted, PENALTIES, type Penalty, type SolveResult} from '../model';

interface Props {
  solve: SolveResult;
  onChange(penalty: Penalty): void;
}

export function PenaltyPicker({solve, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Segmented
      label={t('solve.penalty')}
      value={solve.penalty}
      onChange={onChange}
      options={PENALTIES.map(penalty => ({
        value: penalty,
        label: t(`solve.penalties.${penalty}`),
        disabled: penalty !== 'dnf' && isUnstarted(solve),
      }))}
    />
  );
}
