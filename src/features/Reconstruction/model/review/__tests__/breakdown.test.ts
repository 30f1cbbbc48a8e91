import fc from 'fast-check';
import {CFOP_SOLVE} from '../../../../../../test/support/cfopSolve';
import {formatTime, parseTime} from '../../../../../entities/Solve/model';
import {reconstruct} from '../../reconstruct';
import {phaseLines, stageTotals} from '../breakdown';
import {readSplits} from '../typedSplits';

const asShown = ms => parseTime(formatTime(ms));
const shownTotal = parts =>
  parts.reduce((sum, part) => sum + asShown(part.durationMs), 0);

test('the times as shown add up to the solve’s time as shown', () => {
  fc.assert(
    fc.property(fc.integer({min: 300, max: 600000}), timeMs => {
      const lines = phaseLines(reconstruct({...CFOP_SOLVE, timeMs}));
      expect(shownTotal(lines)).toBe(asShown(timeMs));
      expect(shownTotal(stageTotals(lines))).toBe(asShown(timeMs));
    }),
    {seed: 1},
  );
});

test('skipped phases get no split, and the last one made takes the rest', () => {
  const texts = {cross: '2,5', f2l3: '1'};
  expect(readSplits(['cross', 'f2l3', 'oll'], texts, 5004).splitsMs).toEqual([
    2500, 0, 0, 1000, 0, 1504, 0,
  ]);
});

test('splits that leave no time for the last phase are refused', () => {
  expect(readSplits(['cross', 'f2l1', 'pll'], {f2l1: '5'}, 5000)).toMatchObject(
    {
      splitsMs: null,
      problems: {cross: 'notATime', f2l1: 'overTotal'},
    },
  );
});
