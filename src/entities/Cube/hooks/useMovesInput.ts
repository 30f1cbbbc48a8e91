import {useEffect, useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput, TextInputProps} from 'react-native';
import {useServices} from '../../../shared/api';
import {useToast} from '../../../shared/ui';
import {NOTATION_LIMITS} from '../model';
import {
  insertMoves,
  pressKey,
  sidesOf,
  type KeypadKey,
  type Typing,
} from '../model/keypad';

type Selection = Pick<Typing, 'start' | 'end'>;

/** Ties a text field to a MoveKeypad, which stands in for the phone's keyboard. */
export interface MovesInput {
  /** For the TextField. */
  fieldProps: TextInputProps & {ref: RefObject<TextInput | null>};
  /** With the whole of a move that the cursor is inside. */
  textBeforeCursor: string;
  usesKeyboard: boolean;
  press(key: KeypadKey): void;
  select(selection: Selection): void;
  paste(): Promise<void>;
  switchKeyboard(): void;
}

const AT_THE_END: Selection = {start: Infinity, end: Infinity};

export function useMovesInput(
  text: string,
  onChangeText: (text: string) => void,
): MovesInput {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const toast = useToast();
  const ref = useRef<TextInput>(null);
  const [usesKeyboard, setUsesKeyboard] = useState<boolean>();
  const [reported, setReported] = useState(AT_THE_END);
  // Set only by the keypad: a selection that is always controlled makes the
  // cursor jump under a phone's own keyboard.
  const [placed, setPlaced] = useState<Selection>();

  const {start, end} = placed ?? reported;
  const typing: Typing = {
    text,
    start: Math.min(start, end, text.length),
    end: Math.min(Math.max(start, end), text.length),
  };

  function apply({text: changed, ...selection}: Typing): void {
    setPlaced(selection);
    setReported(selection);
    onChangeText(changed);
  }

  // A phone decides on its keyboard at focus, so focus follows the render.
  useEffect(() => {
    if (usesKeyboard !== undefined) {
      ref.current?.focus();
    }
  }, [usesKeyboard]);

  useEffect(() => {
    if (placed) {
      ref.current?.focus();
    }
  }, [placed]);

  return {
    fieldProps: {
      ref,
      value: text,
      selection: placed,
      showSoftInputOnFocus: usesKeyboard === true,
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      onChangeText(changed) {
        setPlaced(undefined);
        onChangeText(changed);
      },
      onSelectionChange({nativeEvent}) {
        setPlaced(undefined);
        setReported(nativeEvent.selection);
      },
    },
    textBeforeCursor: sidesOf(typing)[0],
    usesKeyboard: usesKeyboard === true,
    press: key => apply(pressKey(typing, key)),
    select: range => apply({text, start: range.start, end: range.end}),
    async paste() {
      const copied = (await clipboard.read().catch(() => '')).trim();
      if (copied === '') {
        toast(t('cube.nothingToPaste'));
      } else if (text.length + copied.length > NOTATION_LIMITS.characters) {
        toast(t('cube.tooMuchToPaste'));
      } else {
        apply(insertMoves(typing, copied.replace(/\r\n?/g, '\n')));
      }
    },
    switchKeyboard() {
      ref.current?.blur();
      setUsesKeyboard(!usesKeyboard);
    },
  };
}
