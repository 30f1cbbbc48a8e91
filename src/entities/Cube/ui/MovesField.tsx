import {useEffect, useId, useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {createEmitter} from '../../../shared/lib';
import {TextField} from '../../../shared/ui';
import {useMovesInput} from '../hooks/useMovesInput';
import {useNotationError} from '../hooks/useNotationError';
import {parseMoves} from '../model';
import {MoveKeypad} from './MoveKeypad';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Shown while the notation itself is right. */
  error?: string | null;
  hint?: string;
  placeholder?: string;
  autoFocus?: boolean;
  testID?: string;
}

// Blur can't close a keypad: in a browser, pressing a key blurs the field.
const focuses = createEmitter<string>();

/** A field for moves. Its keypad opens below it when it is tapped. */
export function MovesField({
  value,
  onChangeText,
  error,
  ...rest
}: Props): ReactElement {
  const id = useId();
  const input = useMovesInput(value, onChangeText);
  const explain = useNotationError();
  const parsed = useMemo(() => parseMoves(value), [value]);
  const [isOpen, setOpen] = useState(rest.autoFocus === true);
  useEffect(() => focuses.on(focused => setOpen(focused === id)), [id]);

  function close(): void {
    input.fieldProps.ref.current?.blur();
    setOpen(false);
  }

  return (
    <View>
      <TextField
        mono
        multiline
        error={parsed.ok ? error : explain(parsed.error)}
        onFocus={() => focuses.emit(id)}
        {...input.fieldProps}
        {...rest}
      />
      {isOpen && <MoveKeypad input={input} onDone={close} />}
    </View>
  );
}
