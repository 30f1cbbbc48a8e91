import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../shared/api';
import {Notice} from '../../../shared/ui';
import type {CubeProblem} from '../model';

export function ProblemNotice({problem}: {problem: CubeProblem}): ReactElement {
  const {t} = useTranslation();
  const {permissions, crashReports} = useServices();
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings().catch(crashReports.record),
  };
  return (
    <Notice
      testID="cube-problem"
      tone="warning"
      text={t(`smartCube.problem.${problem}`)}
      action={problem === 'blocked' ? openSettings : undefined}
    />
  );
}
