import type {ReactElement} from 'react';
import {Icon, type IconName} from '../Icon/Icon';
import {Tappable, type TappableProps} from '../Tappable/Tappable';
import type {Tone} from '../Text/Text';
import {useStyles} from './Button.styles';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tone,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.iconOnly, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}
