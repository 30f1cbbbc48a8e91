import {useState, useSyncExternalStore, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  FACES,
  formatMove,
  movesOf,
  type Move,
} from '../../src/entities/Cube/model';
import {Icon, Tappable, Text, type IconName} from '../../src/shared/ui';
import {useStyles} from './CubePanel.styles';
import {perform} from './hands';
import type {Puzzle} from './puzzle';
import type {Conditions, Radio} from './radio';
import {solutionOf} from './solution';

const SCRAMBLING_GAP_MS = 50;
const SOLVING_GAP_MS = 100;

/** Reads the app's guidance off the page, as a person would. */
function movesShown(): Move[] {
  const guidance = document.querySelector(
    '[data-testid=cube-next-moves]:not([aria-hidden=true] *)',
  );
  return movesOf(guidance?.textContent ?? '');
}

export function CubePanel({
  puzzle,
  radio,
}: {
  puzzle: Puzzle;
  radio: Radio;
}): ReactElement | null {
  const styles = useStyles();
  const now = useSyncExternalStore(radio.subscribe, radio.conditions);
  const [isTurning, setTurning] = useState(false);

  async function play(moves: Move[], gapMs: number): Promise<void> {
    setTurning(true);
    await perform(puzzle, moves, gapMs);
    setTurning(false);
  }

  const action = (
    label: string,
    onPress: () => void,
    flex = 1,
  ): ReactElement => (
    <Tappable
      key={label}
      testID={`pretend-cube-${label}`}
      disabled={isTurning}
      style={[styles.key, {flex}]}
      onPress={onPress}>
      <Text variant="caption">{label}</Text>
    </Tappable>
  );
  const fault = (
    icon: IconName,
    label: string,
    isSet: boolean,
    change: Partial<Conditions>,
  ): ReactElement => (
    <Tappable
      aria-label={label}
      style={[styles.key, isSet && styles.set]}
      onPress={() => radio.set(change)}>
      <span title={label}>
        <Icon name={icon} size={18} />
      </span>
    </Tappable>
  );

  if (!now.isLinked && now.isInRange && now.isOn) {
    return null;
  }
  return (
    <View role="group" aria-label="Pretend cube" style={styles.panel}>
      <View style={styles.row}>
        {FACES.flatMap(family => [1, -1].map(amount => ({family, amount}))).map(
          move => action(formatMove(move), () => puzzle.turn(move)),
        )}
      </View>
      <View style={styles.row}>
        {action('Scramble', () => play(movesShown(), SCRAMBLING_GAP_MS), 2)}
        {action(
          'Solve',
          () => play(solutionOf(puzzle.chip()), SOLVING_GAP_MS),
          2,
        )}
        {fault(
          'email-remove-outline',
          'Lose the next turn',
          now.turnsToLose > 0,
          {turnsToLose: now.turnsToLose + 1},
        )}
        {fault(
          'timer-sand',
          'Delay the next turn by 3 s',
          now.nextDelayMs > 0,
          {nextDelayMs: 3000},
        )}
        {fault('signal-off', 'Out of range', !now.isInRange, {
          isInRange: !now.isInRange,
        })}
        {fault('bluetooth-off', 'Bluetooth off', !now.isOn, {isOn: !now.isOn})}
      </View>
    </View>
  );
}
