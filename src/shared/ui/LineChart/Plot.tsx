import {memo, useId, type ReactElement} from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  Polyline,
  Rect,
  Text,
} from 'react-native-svg';
import {useTheme} from '../theme';
import {LABEL_SIZE, layOutChart, type Axis} from './layout';
import type {ChartPoint} from './thin';

const MOST_DOTS = 30;

export interface ChartSeries {
  label: string;
  /** Finite values, in order of `x`. */
  points: readonly ChartPoint[];
  /** Thin and grey, as a ground for the main line. */
  quiet?: boolean;
}

export interface PlotProps {
  series: readonly ChartSeries[];
  xAxis: Axis;
  yAxis: Axis;
  width: number;
  height: number;
}

export const Plot = memo(function PlotOf({
  series,
  ...frame
}: PlotProps): ReactElement {
  const {colors, fonts, space} = useTheme();
  const clipId = useId();
  const {plot, xTicks, yTicks, lines} = layOutChart(
    series.map(({points}) => points),
    frame,
  );
  const lettering = {
    fill: colors.muted,
    fontFamily: fonts.mono,
    fontSize: LABEL_SIZE,
  };

  return (
    <Svg width={frame.width} height={frame.height}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect
            y={plot.top - space.xs}
            width={frame.width}
            height={plot.bottom - plot.top + space.sm}
          />
        </ClipPath>
      </Defs>
      {yTicks.map(({label, position}) => (
        <G key={position}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={colors.sunken}
          />
          <Text
            x={plot.left - space.sm}
            y={position + LABEL_SIZE / 3}
            textAnchor="end"
            {...lettering}>
            {label}
          </Text>
        </G>
      ))}
      {xTicks.map(({label, position}) => (
        <Text
          key={position}
          x={position}
          y={frame.height - space.xs}
          textAnchor="middle"
          {...lettering}>
          {label}
        </Text>
      ))}
      {series.map(({label, quiet}, at) => {
        const colour = quiet ? colors.outline : colors.primary;
        return (
          <G key={label} clipPath={`url(#${clipId})`}>
            <Polyline
              points={lines[at]
                .map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`)
                .join(' ')}
              fill="none"
              stroke={colour}
              strokeWidth={quiet ? 1 : 2}
              strokeOpacity={quiet ? 0.6 : 1}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {lines[at].length <= MOST_DOTS &&
              lines[at].map(({x, y}, dot) => (
                <Circle
                  key={dot}
                  cx={x}
                  cy={y}
                  r={quiet ? 2 : 3}
                  fill={colour}
                />
              ))}
          </G>
        );
      })}
    </Svg>
  );
});
