import {clamp} from '../../lib';
import {thin, type ChartPoint} from './thin';
import {ticksAround} from './ticks';

export const LABEL_SIZE = 12;
/** Labels are monospaced, so their width is known without measuring. */
const CHARACTER_WIDTH = LABEL_SIZE * 0.6;
const GAP = 8;
const ROW_HEIGHT = 24;

export interface Axis {
  format(value: number): string;
  /** A fixed range, in place of that of the points. */
  min?: number;
  max?: number;
  /** The tick spacings to choose from, smallest first. */
  steps?: readonly number[];
}

export interface Tick {
  label: string;
  /** Points from the chart's left or top edge. */
  position: number;
}

export interface ChartLayout {
  plot: {left: number; right: number; top: number; bottom: number};
  xTicks: Tick[];
  yTicks: Tick[];
  lines: ChartPoint[][];
}

interface Frame {
  width: number;
  height: number;
  xAxis: Axis;
  yAxis: Axis;
}

type Range = readonly [number, number];

function rangeOf(values: readonly number[], axis: Axis): Range {
  return [axis.min ?? Math.min(...values), axis.max ?? Math.max(...values)];
}

function scale(
  [low, high]: Range,
  [from, to]: Range,
): (value: number) => number {
  return value =>
    from + (to - from) * (low === high ? 0.5 : (value - low) / (high - low));
}

function widthOf(labels: readonly string[]): number {
  return Math.max(...labels.map(label => label.length)) * CHARACTER_WIDTH;
}

/** Round values inside the range, or its two ends when too few would fit. */
function xValues([low, high]: Range, axis: Axis, width: number): number[] {
  const room = widthOf([axis.format(low), axis.format(high)]) * 1.5 + GAP;
  const most = clamp(Math.floor(width / room) + 1, 3, 8);
  const inside = ticksAround(low, high, most, axis.steps).filter(
    value => value >= low && value <= high,
  );
  if (inside.length >= 2) {
    return inside;
  }
  return low === high ? [low] : [low, high];
}

/** Places the axes and the thinned lines. Needs a point on at least one line. */
export function layOutChart(
  series: readonly (readonly ChartPoint[])[],
  {width, height, xAxis, yAxis}: Frame,
): ChartLayout {
  const thinned = series.map(points => thin(points, Math.max(2, width / 1.5)));
  const top = GAP;
  const bottom = height - LABEL_SIZE - GAP * 1.5;
  const yValues = ticksAround(
    ...rangeOf(
      thinned.flat().map(point => point.y),
      yAxis,
    ),
    Math.max(3, Math.floor((bottom - top) / ROW_HEIGHT) + 1),
    yAxis.steps,
  );
  const yLabels = yValues.map(value => yAxis.format(value));
  const left = widthOf(yLabels) + GAP;

  const ends = series.flatMap(points => [
    ...points.slice(0, 1),
    ...points.slice(-1),
  ]);
  const xRange = rangeOf(
    ends.map(point => point.x),
    xAxis,
  );
  const xOf = scale(xRange, [left + GAP, width - GAP]);
  const yOf = scale([yValues[0], yValues[yValues.length - 1]], [bottom, top]);

  const xTicks = xValues(xRange, xAxis, width - left)
    .map(value => {
      const label = xAxis.format(value);
      const half = widthOf([label]) / 2;
      const position = clamp(xOf(value), half, width - half);
      return {label, position};
    })
    .filter((tick, at, ticks) => tick.label !== ticks[at - 1]?.label);

  return {
    plot: {left, right: width, top, bottom},
    xTicks,
    yTicks: yValues.map((value, at) => ({
      label: yLabels[at],
      position: yOf(value),
    })),
    lines: thinned.map(points =>
      points.map(({x, y}) => ({x: xOf(x), y: yOf(y)})),
    ),
  };
}
