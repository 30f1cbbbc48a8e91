import type {ReactElement} from 'react';
import {Circle, G} from 'react-native-svg';
import {useTheme} from '../../../shared/ui';
import {TARGET_RADIUS, type Point} from '../model';

export function Dot({x, y}: Point): ReactElement {
  const {colors} = useTheme();
  return (
    <G>
      <Circle
        testID="motor-dot"
        cx={x}
        cy={y}
        r={TARGET_RADIUS}
        fill={colors.primary}
      />
      <Circle cx={x} cy={y} r={3} fill={colors.onPrimary} />
    </G>
  );
}
