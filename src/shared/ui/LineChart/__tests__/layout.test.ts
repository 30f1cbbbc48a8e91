import fc from 'fast-check';
import {LABEL_SIZE, layOutChart} from '../layout';
import {thin} from '../thin';
import {ticksAround} from '../ticks';

const lines = fc
  .array(fc.integer({min: 0, max: 100000}), {
    minLength: 1,
    maxLength: 600,
    size: 'max',
  })
  .map(values => values.map((y, at) => ({x: at + 1, y})));
const axis = {format: String};
const frame = {width: 256, height: 160, xAxis: axis, yAxis: axis};

describe('thin', () => {
  it('keeps the order, the limit, the lowest and the highest', () => {
    fc.assert(
      fc.property(lines, fc.integer({min: 2, max: 200}), (points, limit) => {
        const kept = thin(points, limit);
        const ys = some => some.map(point => point.y);
        expect(kept.length).toBeLessThanOrEqual(limit);
        expect(kept).toEqual(points.filter(point => kept.includes(point)));
        expect(Math.min(...ys(kept))).toBe(Math.min(...ys(points)));
        expect(Math.max(...ys(kept))).toBe(Math.max(...ys(points)));
      }),
      {seed: 1},
    );
  });
});

describe('ticksAround', () => {
  it.each([
    [9300, 17800, 6, [8000, 10000, 12000, 14000, 16000, 18000]],
    [0, 100, 3, [0, 50, 100]],
    [7, 7, 5, [6, 7, 8]],
    [0, 0, 5, [0, 1]],
  ])('encloses %d to %d in %d round values', (low, high, most, ticks) => {
    expect(ticksAround(low, high, most)).toEqual(ticks);
  });
});

describe('layOutChart', () => {
  it('keeps points in the plot and labels apart', () => {
    fc.assert(
      fc.property(lines, points => {
        const {plot, xTicks, lines: placed} = layOutChart([points, []], frame);
        const outside = placed[0].filter(
          ({x, y}) =>
            !(
              x >= plot.left &&
              x <= plot.right &&
              y >= plot.top &&
              y <= plot.bottom
            ),
        );
        expect(outside).toEqual([]);
        xTicks.slice(1).forEach((tick, before) => {
          expect(tick.position - xTicks[before].position).toBeGreaterThan(
            tick.label.length * LABEL_SIZE * 0.6,
          );
        });
      }),
      {seed: 2},
    );
  });

  it('centres a lone point', () => {
    const {plot, lines: placed} = layOutChart([[{x: 1, y: 50}]], frame);
    expect(placed[0][0].x).toBeCloseTo((plot.left + plot.right) / 2);
    expect(placed[0][0].y).toBeCloseTo((plot.top + plot.bottom) / 2);
  });
});
