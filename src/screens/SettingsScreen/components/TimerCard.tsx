import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useChangeSetting, useSettings} from '../../../entities/Settings';
import {MAX_HOLD_MS} from '../../../entities/Settings/model';
import {formatTime} from '../../../entities/Solve/model';
import {Card, IconButton, Row, SwitchRow, Text} from '../../../shared/ui';
import {useStyles} from '../styles';

const HOLD_STEP_MS = 50;

export function TimerCard(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {inspection, voicePrompts, hideTime, holdMs} = useSettings();
  const change = useChangeSetting();

  return (
    <Card title={t('titles.Timer')}>
      <SwitchRow
        title={t('settings.inspection')}
        detail={t('settings.inspectionDetail')}
        value={inspection}
        onChange={on => change('inspection', on)}
      />
      <SwitchRow
        title={t('settings.voicePrompts')}
        detail={t('settings.voicePromptsDetail')}
        value={voicePrompts}
        onChange={on => change('voicePrompts', on)}
      />
      <SwitchRow
        title={t('settings.hideTime')}
        value={hideTime}
        onChange={on => change('hideTime', on)}
      />
      <Row title={t('settings.holdTime')} detail={t('settings.holdTimeDetail')}>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            tone="primary"
            label={t('settings.shorterHold')}
            disabled={holdMs === 0}
            onPress={() => change('holdMs', Math.max(0, holdMs - HOLD_STEP_MS))}
          />
          <Text aria-live="polite" variant="mono">
            {formatTime(holdMs)}
          </Text>
          <IconButton
            icon="plus"
            tone="primary"
            label={t('settings.longerHold')}
            disabled={holdMs === MAX_HOLD_MS}
            onPress={() =>
              change('holdMs', Math.min(MAX_HOLD_MS, holdMs + HOLD_STEP_MS))
            }
          />
        </View>
      </Row>
      <Row
        testID="open-devices"
        title={t('titles.Devices')}
        detail={t('settings.devicesDetail')}
        onPress={() => navigation.navigate('Devices')}
      />
    </Card>
  );
}
