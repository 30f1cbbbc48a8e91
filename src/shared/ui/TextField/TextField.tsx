import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Text} from '../Text/Text';
import {useTheme} from '../theme';
import {useStyles} from './TextField.styles';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no error. */
  hint?: string;
  mono?: boolean;
  /** Fills the height that is left. */
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  mono,
  grow,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const {colors, dark} = useTheme();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Text aria-hidden variant="caption" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[
          styles.input,
          mono && styles.mono,
          rest.multiline && styles.multiline,
          grow && styles.grow,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
