import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Tappable, Text, type IconName} from '../../../shared/ui';
import type {MovesInput} from '../hooks/useMovesInput';
import type {KeypadKey} from '../model/keypad';
import {useStyles} from './MoveKeypad.styles';

const MOVE_ROWS = [
  ['M', 'E', 'S', 'x', 'y', 'z'],
  ['L', 'D', 'B', 'F', 'U', 'R'],
] as const;

const MODIFIERS = [
  ['wide', 'w'],
  ['double', '2'],
  ['prime', "'"],
] as const;

interface Props {
  input: MovesInput;
  /** Puts a Done key in place of the new-line key. */
  onDone?(): void;
}

export function MoveKeypad({input, onDone}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const names = t('cube.keys', {returnObjects: true});

  const tool = (
    name: keyof typeof names,
    icon: IconName,
    onPress: () => void,
  ): ReactElement => (
    <IconButton
      icon={icon}
      label={names[name]}
      tone="primary"
      style={styles.key}
      onPress={onPress}
      testID={`key-${name}`}
    />
  );

  const key = (name: KeypadKey, face: string, label?: string): ReactElement => (
    <Tappable
      key={name}
      aria-label={label}
      style={styles.key}
      onPress={() => input.press(name)}
      testID={`key-${name}`}>
      <View style={[styles.cap, label !== undefined && styles.modifier]}>
        <Text
          variant="monoLarge"
          maxFontSizeMultiplier={1.2}
          selectable={false}
          style={name === 'prime' && styles.prime}>
          {face}
        </Text>
      </View>
    </Tappable>
  );

  return (
    <View role="group" aria-label={names.keypad} style={styles.keypad}>
      <View style={styles.row}>
        {input.usesKeyboard
          ? tool('keypad', 'dialpad', input.switchKeyboard)
          : tool('keyboard', 'keyboard-outline', input.switchKeyboard)}
        {tool('paste', 'content-paste', input.paste)}
        {tool('left', 'chevron-left', () => input.press('left'))}
        {tool('right', 'chevron-right', () => input.press('right'))}
        {onDone
          ? tool('done', 'check', onDone)
          : tool('newLine', 'keyboard-return', () => input.press('newLine'))}
        {tool('erase', 'backspace-outline', () => input.press('erase'))}
      </View>
      {!input.usesKeyboard && (
        <>
          {MOVE_ROWS.map(row => (
            <View key={row[0]} style={styles.row}>
              {row.map(family => key(family, family))}
            </View>
          ))}
          <View style={styles.row}>
            {MODIFIERS.map(([name, face]) => key(name, face, names[name]))}
          </View>
        </>
      )}
    </View>
  );
}
