import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Icon, type IconName} from '../Icon/Icon';
import {Tappable, type TappableProps} from '../Tappable/Tappable';
import {Text, type Tone} from '../Text/Text';
import {useTheme} from '../theme';
import {useStyles} from './Button.styles';

const TONES = {
  filled: 'onPrimary',
  tonal: 'primary',
  plain: 'primary',
  danger: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const tone = TONES[kind];
  return (
    <Tappable
      style={[styles.button, styles[kind], style]}
      disabled={disabled || busy}
      aria-busy={busy}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="label" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}
