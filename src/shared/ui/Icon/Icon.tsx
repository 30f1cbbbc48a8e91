import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName as IconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import type {Tone} from '../Text/Text';
import {useTheme} from '../theme';

export type {IconName};

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({name, size = 24, tone = 'muted'}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
    />
  );
}
