import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useChangeSetting, useSettings} from '../../../entities/Settings';
import {INPUT_SOURCES, type InputSource} from '../../../entities/Solve/model';
import {Segmented, SmallSwitch, type IconName} from '../../../shared/ui';
import {useStyles} from '../styles';

const ICONS: Record<InputSource, IconName> = {
  screen: 'gesture-tap',
  stackmat: 'audio-input-stereo-minijack',
  smartcube: 'cube-scan',
};

export function InputBar({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {inputSource, inspection} = useSettings();
  const change = useChangeSetting();

  return (
    <View style={[styles.row, styles.spread]}>
      <View style={styles.row}>
        <Segmented
          label={t('timer.source')}
          value={inputSource}
          onChange={source => change('inputSource', source)}
          options={INPUT_SOURCES.map(value => ({
            value,
            label: t(`timer.sources.${value}`),
            icon: ICONS[value],
          }))}
        />
        {children}
      </View>
      <SmallSwitch
        testID="timer-inspection"
        title={t('settings.inspection')}
        value={inspection}
        onChange={on => change('inspection', on)}
      />
    </View>
  );
}
