import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../shared/ui';
import {useCubeStatus} from '../hooks/useConnection';

const LOW_PERCENT = 15;

export function Battery(): ReactElement | null {
  const {t} = useTranslation();
  const percent = useCubeStatus('battery');
  return percent === null ? null : (
    <Text variant="caption" tone={percent <= LOW_PERCENT ? 'danger' : 'muted'}>
      {t('smartCube.battery', {percent})}
    </Text>
  );
}
