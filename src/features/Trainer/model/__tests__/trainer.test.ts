import {memoryDatabase} from '../../../../../test/support/memoryDatabase';
import {
  caseCube,
  CASES,
  readProgress,
} from '../../../../entities/Algorithm/model';
import {diagramOf} from '../../../../entities/Algorithm/model/diagram';
import {
  applyMoves,
  formatMoves,
  invertMoves,
  movesOf,
  plainMove,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import {deckOf, dueBy, gradeCard} from '../deck';
import {nextSchedule} from '../schedule';
import {setUpsOf} from '../setUps';

describe('SM-2', () => {
  test.each([
    ['good', 1, 2.5, 1],
    ['good good', 6, 2.5, 2],
    ['good good good', 15, 2.5, 3],
    ['good good good good', 38, 2.5, 4],
    ['good good hard', 14, 2.35, 3],
    ['good good easy', 16, 2.65, 3],
    ['good good good again', 1, 2.3, 0],
    ['good good again good good', 6, 2.3, 2],
    ['again again again again again again again hard', 1, 1.3, 1],
  ])('%s gives %d days at ease %d', (grades, intervalDays, ease, reps) => {
    expect(grades.split(' ').reduce(nextSchedule, null)).toEqual({
      intervalDays,
      ease,
      reps,
    });
  });
});

describe('the deck', () => {
  const TODAY = '2027-03-01';
  const entry = (algCase, status, dueDate) => ({
    algCase,
    status,
    card: dueDate ? {dueDate} : null,
  });
  const progress = [
    entry(CASES.f2l[0], 'learning'),
    entry(CASES.oll[0], 'learning'),
    entry(CASES.oll[1], 'learning', '2027-02-27'),
    entry(CASES.oll[2], 'learning', '2027-03-02'),
    entry(CASES.oll[3], 'learned', '2027-02-01'),
    entry(CASES.oll[4], 'notStarted'),
  ];
  const due = isPremium =>
    dueBy(deckOf(progress, TODAY, isPremium), TODAY).map(c => c.algCase.id);

  test('has the cases being learnt, the overdue before the new', () => {
    expect(due(true)).toEqual(['oll-2', 'f2l-1', 'oll-1']);
  });

  test('has no F2L without premium', () => {
    expect(due(false)).toEqual(['oll-2', 'oll-1']);
  });

  test('counts an interval in calendar days from the review', async () => {
    const database = await memoryDatabase();
    for (const today of ['2028-02-20', '2028-02-24']) {
      const [first] = await readProgress(database);
      await database.write(tx => gradeCard(tx, first, 'good', today));
    }
    expect(await database.all('SELECT * FROM reviewCards')).toMatchObject([
      {intervalDays: 6, dueDate: '2028-03-01', lastGrade: 'good'},
    ]);
  });
});

test('every set-up gives the case as drawn, and is not its algorithm backwards', () => {
  for (const algCase of Object.values(CASES).flat()) {
    const drawn = diagramOf(algCase).cube;
    const shown = cube => [...cube].filter((_, at) => drawn[at] !== '.');
    const backwards = invertMoves(movesOf(algCase.defaultAlg)).map(plainMove);
    const setUps = setUpsOf(algCase);

    expect(setUps).toHaveLength(6);
    for (const setUp of setUps) {
      const cube = applyMoves(SOLVED_CUBE, movesOf(setUp));
      expect(shown(cube)).toEqual(shown(caseCube(algCase)));
      expect(setUp).not.toBe(formatMoves(backwards));
    }
  }
});
