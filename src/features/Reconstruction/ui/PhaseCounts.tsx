import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PHASE_NAMES} from '../../../entities/Solve/model';
import {Text, useTheme} from '../../../shared/ui';
import {usePhaseWords} from '../hooks/usePhaseWords';
import type {Reconstruction} from '../model';
import {phaseLines, type PhaseLine} from '../model/review/breakdown';
import {useStyles} from './PhaseCounts.styles';

/** Each phase's turns: filled once it is finished, outlined while under way. */
export function PhaseCounts({result}: {result: Reconstruction}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const words = usePhaseWords();
  const lines = phaseLines(result);

  return (
    <View style={styles.strip}>
      {PHASE_NAMES.map((name, index) => {
        const line: PhaseLine | undefined = lines[index];
        const tint = colors.phases[name];
        const text = {
          tone: line?.case ? 'onPrimary' : 'muted',
          maxFontSizeMultiplier: 1.1,
          numberOfLines: 1,
        } as const;
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${words.both(line ?? {name})}, ${line?.stmCount ?? 0} STM`}
            style={[
              styles.cell,
              line && {borderColor: tint},
              line?.case && {backgroundColor: tint},
            ]}>
            <Text variant="caption" {...text}>
              {t(`reconstruction.phases.${name}`)}
            </Text>
            <Text variant="monoSmall" testID={`count-${name}`} {...text}>
              {line?.stmCount ?? '–'}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
