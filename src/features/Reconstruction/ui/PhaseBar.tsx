import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatTime} from '../../../entities/Solve/model';
import {Text, useTheme} from '../../../shared/ui';
import type {TimeSource} from '../model';
import {stageTotals, type PhaseLine} from '../model/review/breakdown';
import {markedIfEstimated} from '../model/review/figures';
import {useStyles} from './PhaseBar.styles';

interface Props {
  lines: readonly PhaseLine[];
  timeSource: TimeSource;
  onPress(line: PhaseLine): void;
}

/** How much of the narrowest bar one letter of a label needs. */
const SHARE_PER_LETTER = 0.04;

/** Screen readers get the totals below the bar, and press the rows instead. */
export function PhaseBar({lines, timeSource, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();

  return (
    <View style={styles.chart} testID="phase-bar">
      <View aria-hidden style={styles.bar}>
        {lines
          .filter(line => line.share > 0)
          .map(line => {
            const label = t(`reconstruction.shortPhases.${line.name}`);
            return (
              <Pressable
                key={line.name}
                tabIndex={-1}
                onPress={() => onPress(line)}
                style={({pressed}) => [
                  styles.segment,
                  {
                    flex: line.share * 100,
                    backgroundColor: colors.phases[line.name],
                  },
                  pressed && styles.pressed,
                ]}>
                {line.share >= label.length * SHARE_PER_LETTER && (
                  <Text
                    variant="caption"
                    tone="onPrimary"
                    allowFontScaling={false}>
                    {label}
                  </Text>
                )}
              </Pressable>
            );
          })}
      </View>
      <View style={styles.totals}>
        {stageTotals(lines).map(({stage, durationMs, share}) => (
          <View key={stage} accessible style={styles.total}>
            <Text variant="caption" tone="muted">
              {t('reconstruction.stageShare', {
                stage: t(`reconstruction.phases.${stage}`),
                percent: Math.round(share * 100),
              })}
            </Text>
            <Text variant="mono">
              {markedIfEstimated(formatTime(durationMs), timeSource)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
