import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from '../../../shared/ui';
import {colourOf, type Face} from '../model';
import type {Drawing, Point} from '../model/picture/drawing';

interface Props {
  /** From back to front. */
  drawings: readonly Drawing[];
  size: Point;
  width: number;
  label?: string;
  /** SVG elements to draw on top. */
  children?: ReactNode;
}

/** A stroke in the fill's own colour rounds each shape's corners. */
const ROUNDING = 0.16;

export function CubePicture({
  drawings,
  size: [across, down],
  width,
  label,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const palette = useTheme().colors.stickers;
  return (
    <View accessible role="img" aria-label={label ?? t('cube.picture')}>
      <Svg
        width={width}
        height={(width * down) / across}
        viewBox={`0 0 ${across} ${down}`}>
        {drawings.map(({body, stickers}, depth) => (
          <G key={depth} strokeWidth={ROUNDING} strokeLinejoin="round">
            <Path d={body} fill={palette.outline} stroke={palette.outline} />
            {Object.entries(stickers).map(([letter, path]) => {
              const ink = palette[colourOf(letter as Face)] ?? palette.blank;
              return <Path key={letter} d={path} fill={ink} stroke={ink} />;
            })}
          </G>
        ))}
        {children}
      </Svg>
    </View>
  );
}
