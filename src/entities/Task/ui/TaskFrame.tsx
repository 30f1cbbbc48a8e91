import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {Screen, Text, type Tone} from '../../../shared/ui';
import {useStyles} from './TaskFrame.styles';

/** How long a finished problem, grid or round stays up before the next. */
export const PAUSE_MS = 1000;

interface Props extends ComponentProps<typeof Screen> {
  /** From 0 to 1. */
  progress: number;
  position: string;
  tally?: string;
  prompt: string;
  promptTone?: Tone;
}

/** The screen of a running task: how far it is, what to do, and its content. */
export function TaskFrame({
  progress,
  position,
  tally,
  prompt,
  promptTone,
  children,
  ...screen
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Screen {...screen}>
      <View style={styles.status}>
        <View style={styles.track}>
          <View style={[styles.filled, {width: `${100 * progress}%`}]} />
        </View>
        <View style={styles.counts}>
          <Text variant="caption" tone="muted" testID="task-position">
            {position}
          </Text>
          <Text variant="caption" tone="muted" testID="task-tally">
            {tally}
          </Text>
        </View>
      </View>
      <Text
        variant="heading"
        tone={promptTone}
        centered
        aria-live="polite"
        testID="task-prompt">
        {prompt}
      </Text>
      {children}
    </Screen>
  );
}
