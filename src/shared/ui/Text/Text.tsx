import type {ReactElement} from 'react';
import {Platform, Text as NativeText, type TextProps} from 'react-native';
import {useTheme, type Theme} from '../theme';

export type Tone =
  'text' | 'muted' | 'primary' | 'onPrimary' | 'success' | 'warning' | 'danger';

interface Props extends TextProps {
  variant?: keyof Theme['typography'];
  tone?: Tone;
  centered?: boolean;
}

const CENTERED = {textAlign: 'center'} as const;

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const {typography, colors} = useTheme();
  const live = rest['aria-live'] === 'polite';
  return (
    <NativeText
      {...(Platform.OS === 'android' &&
        live && {accessibilityLiveRegion: 'polite'})}
      style={[
        typography[variant],
        {color: colors[tone]},
        centered && CENTERED,
        style,
      ]}
      {...rest}
    />
  );
}
