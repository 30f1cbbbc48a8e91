import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSolveActions} from '../../../entities/Solve';
import {formatTime, type Solve} from '../../../entities/Solve/model';
import {Button, Dialog, Notice, Text, TextField} from '../../../shared/ui';
import {usePhaseWords} from '../hooks/usePhaseWords';
import {reconstruct, storedPhases, type Reconstruction} from '../model';
import {phaseLines} from '../model/review/breakdown';
import {readSplits, type SplitTexts} from '../model/review/typedSplits';
import {useStyles} from './SplitsDialog.styles';

interface Props {
  solve: Solve;
  result: Reconstruction;
  onClose(): void;
}

export function SplitsDialog({solve, result, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const words = usePhaseWords();
  const {edit} = useSolveActions();
  const lines = phaseLines(result).filter(line => line.stmCount > 0);
  const [initial] = useState<SplitTexts>(() =>
    result.timeSource === 'typed'
      ? Object.fromEntries(
          lines.map(line => [line.name, formatTime(line.durationMs)]),
        )
      : {},
  );
  const [texts, setTexts] = useState(initial);
  const [attempt, setAttempt] = useState<'invalid' | 'failed'>();
  const names = lines.map(line => line.name);
  const typed = readSplits(names, texts, solve.timeMs);
  const total = formatTime(solve.timeMs);

  async function store(splitsMs: number[] | null): Promise<void> {
    const phases = storedPhases(
      reconstruct({...solve, moves: solve.moves ?? '', splitsMs}),
    );
    if (await edit(solve.id, {splitsMs, phases})) {
      onClose();
    } else {
      setAttempt('failed');
    }
  }

  const save = (): unknown =>
    typed.splitsMs ? store(typed.splitsMs) : setAttempt('invalid');

  return (
    <Dialog
      title={t('reconstruction.splits.title')}
      onDismiss={texts === initial ? onClose : save}
      actions={[
        {label: t('common.cancel'), onPress: onClose},
        {label: t('common.save'), kind: 'filled', onPress: save},
      ]}>
      <Text tone="muted">{t('reconstruction.splits.help')}</Text>
      <View style={styles.fields}>
        {lines.slice(0, -1).map(line => {
          const problem = typed.problems[line.name];
          const isShown = problem === 'overTotal' || attempt !== undefined;
          return (
            <View key={line.name} style={styles.field}>
              <TextField
                mono
                label={words.name(line)}
                inputMode="decimal"
                maxLength={10}
                selectTextOnFocus
                value={texts[line.name] ?? ''}
                onChangeText={text => setTexts({...texts, [line.name]: text})}
                error={
                  problem && isShown
                    ? t(`reconstruction.splits.${problem}`, {total})
                    : null
                }
              />
            </View>
          );
        })}
      </View>
      <Text variant="label" testID="splits-rest">
        {t('reconstruction.splits.rest', {
          phase: words.name(lines[lines.length - 1]),
          rest: formatTime(typed.restMs),
          total,
        })}
      </Text>
      {solve.splitsMs && (
        <Button
          kind="tonal"
          label={t('reconstruction.splits.remove')}
          onPress={() => store(null)}
        />
      )}
      {attempt === 'failed' && (
        <Notice tone="danger" text={t('common.saveFailed')} />
      )}
    </Dialog>
  );
}
