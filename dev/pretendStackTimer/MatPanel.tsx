import {useEffect, useReducer, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatTime} from '../../src/entities/Solve/model';
import {
  IconButton,
  Text,
  themedStyles,
  TouchSurface,
} from '../../src/shared/ui';
import type {Mat} from './mat';

const HINTS: Record<string, string> = {
  I: 'hold here',
  C: 'keep holding',
  A: 'let go to start',
  ' ': 'tap to stop',
  S: 'reset it',
};

const useStyles = themedStyles(({colors, radius, space}) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.sunken,
  },
  pads: {
    flex: 1,
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  ready: {backgroundColor: colors.successSoft},
}));

export function MatPanel({mat}: {mat: Mat}): ReactElement {
  const styles = useStyles();
  const [, redraw] = useReducer((frame: number) => frame + 1, 0);
  useEffect(() => {
    const drawing = setInterval(redraw, 50);
    return () => clearInterval(drawing);
  }, []);
  const {status, timeMs} = mat.packetAt(performance.now());

  return (
    <View style={styles.panel}>
      <TouchSurface
        testID="pretend-timer-pads"
        style={[styles.pads, status === 'A' && styles.ready]}
        onDown={touch => mat.putHands(touch.timestamp)}
        onUp={touch => mat.liftHands(touch.timestamp)}>
        <Text testID="pretend-timer-time" variant="monoLarge" centered>
          {formatTime(timeMs)}
        </Text>
        <Text variant="caption" tone="muted" centered>
          Pretend timer: {HINTS[status]}
        </Text>
      </TouchSurface>
      <IconButton
        icon="restore"
        label="Reset the pretend timer"
        tone="primary"
        onPress={mat.reset}
      />
      <IconButton
        icon={mat.plugged ? 'power-plug' : 'power-plug-off-outline'}
        label={`${mat.plugged ? 'Unplug' : 'Plug in'} the pretend timer`}
        tone="primary"
        onPress={() => {
          mat.plugged = !mat.plugged;
        }}
      />
    </View>
  );
}
