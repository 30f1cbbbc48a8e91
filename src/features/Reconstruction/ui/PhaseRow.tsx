import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sticker} from '../../../entities/Cube';
import type {Colour} from '../../../entities/Cube/model';
import {formatTime} from '../../../entities/Solve/model';
import {Tappable, Text, useTheme} from '../../../shared/ui';
import {usePhaseWords} from '../hooks/usePhaseWords';
import type {PhaseCase, TimeSource} from '../model';
import type {PhaseLine} from '../model/review/breakdown';
import {formatTps, markedIfEstimated} from '../model/review/figures';
import type {Player} from '../model/review/player';
import {useStyles} from './PhaseRow.styles';
import {PlayedMoves} from './PlayedMoves';

interface Props {
  line: PhaseLine;
  /** The slowest phase's duration, which fills the row's meter. */
  longestMs: number;
  timeSource: TimeSource;
  player: Player;
}

function coloursOf(phaseCase: PhaseCase | undefined): readonly Colour[] {
  if (phaseCase?.kind === 'cross') {
    return [phaseCase.colour];
  }
  return phaseCase?.kind === 'pair' ? phaseCase.colours : [];
}

export function PhaseRow({
  line,
  longestMs,
  timeSource,
  player,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const words = usePhaseWords();
  const backgroundColor = useTheme().colors.phases[line.name];
  const {recognitionMs, executionMs, durationMs, stmCount} = line;
  const solvedWith = line.case?.kind === 'pair' && line.case.solvedWith;
  const isMeasured = recognitionMs !== null && executionMs !== null;

  return (
    <Tappable
      style={styles.row}
      accessibilityHint={t('reconstruction.jumpHint')}
      onPress={() => player.seek(line.firstMove)}
      testID={`phase-${line.name}`}>
      <View style={[styles.stripe, {backgroundColor}]} />
      <View style={styles.body}>
        <View style={styles.spread}>
          <View style={styles.title}>
            <Text variant="heading">{words.name(line)}</Text>
            <View style={styles.solved}>
              {coloursOf(line.case).map(colour => (
                <Sticker key={colour} colour={colour} />
              ))}
              <Text variant="caption" tone={line.case ? 'muted' : 'warning'}>
                {words.solved(line.case)}
              </Text>
            </View>
          </View>
          {(stmCount > 0 || durationMs > 0) && (
            <Text variant="mono">
              {markedIfEstimated(formatTime(durationMs), timeSource)}
            </Text>
          )}
        </View>
        {solvedWith && (
          <Text variant="caption" tone="muted">
            {t(`reconstruction.solvedWith.${solvedWith}`)}
          </Text>
        )}
        {stmCount > 0 && (
          <>
            <PlayedMoves
              moves={line.moves}
              firstMove={line.firstMove}
              player={player}
            />
            {isMeasured && (
              <View style={styles.meter}>
                <View
                  style={[
                    styles.looking,
                    {flex: recognitionMs, backgroundColor},
                  ]}
                />
                <View style={{flex: executionMs, backgroundColor}} />
                <View style={{flex: longestMs - durationMs}} />
              </View>
            )}
            <View style={[styles.spread, styles.wrapping]}>
              {isMeasured && recognitionMs > 0 && (
                <Text variant="caption" tone="muted">
                  {t('reconstruction.recognitionAndExecution', {
                    recognition: formatTime(recognitionMs),
                    execution: formatTime(executionMs),
                  })}
                </Text>
              )}
              <Text variant="caption" tone="muted">
                {t('reconstruction.pace', {
                  stm: stmCount,
                  tps: markedIfEstimated(formatTps(line.tps), timeSource),
                })}
              </Text>
            </View>
          </>
        )}
      </View>
    </Tappable>
  );
}
