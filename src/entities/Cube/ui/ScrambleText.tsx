import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Text, useTheme} from '../../../shared/ui';

interface Props {
  scramble: string;
  small?: boolean;
  testID: string;
}

/** A character's width, as a share of the font's size. */
const ADVANCE = 0.6;
const CENTRED = {alignSelf: 'center'} as const;

/** A scramble to turn by, wrapped into three lines of about one length. */
export function ScrambleText({scramble, small, testID}: Props): ReactElement {
  const variant = small ? 'mono' : 'monoLarge';
  const {fontSize} = useTheme().typography[variant];
  const {fontScale} = useWindowDimensions();
  const maxWidth =
    (Math.ceil(scramble.length / 3) + 2.5) * ADVANCE * fontSize * fontScale;
  return (
    <Text
      testID={testID}
      variant={variant}
      centered
      style={[CENTRED, {maxWidth}]}>
      {scramble}
    </Text>
  );
}
