import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useStyles} from './Tappable.styles';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, and dimmed while pressed. */
export function Tappable({style, ...rest}: TappableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
