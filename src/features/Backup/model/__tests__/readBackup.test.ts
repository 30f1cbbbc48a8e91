import fc from 'fast-check';
import {
  CSTIMER_START,
  csTimerFile,
  csTimerSolve,
} from '../../../../../test/support/sampleCsTimer';
import {sessionSchema} from '../../../../entities/Session/model';
import {solveSchema} from '../../../../entities/Solve/model';
import {readBackup, readBackupFile} from '..';

const read = (...solves) => readBackup(csTimerFile([{solves}]));
const times = backup => backup.solves.map(solve => solve.timeMs);

function refusalOf(text) {
  try {
    return readBackup(text);
  } catch (error) {
    return error.reason;
  }
}

describe('a csTimer export', () => {
  it('gives 3x3 and one-handed sessions, and counts the rest', () => {
    const backup = readBackup(
      csTimerFile([
        {
          solves: [
            csTimerSolve(1, 9000),
            csTimerSolve(2, 299),
            csTimerSolve(3, 86400001),
            'junk',
          ],
        },
        {name: 'OH', scrType: '333oh', solves: [csTimerSolve(4, 20000)]},
        {scrType: '333ni', solves: [csTimerSolve(5, 90000)]},
        {scrType: '444wca', solves: [csTimerSolve(6, 50000)]},
        {solves: [[...csTimerSolve(7, 3000), ['R@0', '222']]]},
        {solves: []},
      ]),
    );
    expect(backup.sessions.map(session => session.name)).toEqual(['1', 'OH']);
    expect(times(backup)).toEqual([9000, 20000]);
    expect(backup.losses).toMatchObject({
      otherPuzzles: 3,
      misfires: 2,
      unreadable: 1,
    });
  });

  it.each([
    [0, 9000, 'none', 9000],
    [2000, 9000, 'plus2', 9000],
    [6000, 9000, 'plus2', 13000],
    [-1, 9000, 'dnf', 9000],
    [-1, 0, 'dnf', 0],
  ])(
    'reads penalty %d on %d ms as %s on %d ms',
    (added, ms, penalty, timeMs) => {
      expect(read(csTimerSolve(1, ms, added)).solves).toMatchObject([
        {penalty, timeMs},
      ]);
    },
  );

  it('orders by date, and keeps the order of solves with one date or none', () => {
    const undated = ms => [[0, ms], 'R U', ''];
    const backup = read(
      undated(1000),
      undated(2000),
      csTimerSolve(2, 3000),
      csTimerSolve(9, 6000),
      csTimerSolve(5, 4000),
      csTimerSolve(5, 5000),
    );
    expect(times(backup)).toEqual([1000, 2000, 3000, 4000, 5000, 6000]);
    expect(new Set(backup.solves.map(solve => solve.createdAt)).size).toBe(6);
    expect(backup.solves[5].createdAt).toBe((CSTIMER_START + 540) * 1000);
  });

  it('reads older files and CubeTime’s, which name the puzzle elsewhere', () => {
    const solves = JSON.stringify([csTimerSolve(1, 9000)]);
    const sessionData = JSON.stringify({
      1: {name: 'a', scr: '222so'},
      2: {name: 'b', scrType: 'sqrs'},
      3: {name: 'c', scr: '333'},
    });
    const backup = readBackup(
      JSON.stringify({
        session1: solves,
        session2: solves,
        session3: solves,
        properties: JSON.stringify({sessionData}),
      }),
    );
    expect(backup.sessions).toMatchObject([{name: 'c'}]);
    expect(backup.losses.otherPuzzles).toBe(2);
  });

  it('keeps seven splits as phase durations, and counts any others', () => {
    const backup = read(
      [[0, 9000, 8000, 6500, 5000, 4000, 2500, 1000], 'R', '', 1],
      [[0, 9000, 4000], 'R', '', 2],
    );
    expect(backup.solves.map(solve => solve.splitsMs)).toEqual([
      [1000, 1500, 1500, 1000, 1500, 1500, 1000],
      null,
    ]);
    expect(backup.losses.splits).toBe(1);
  });

  it('cuts long names and comments between characters', () => {
    const comment = `a${'🎉'.repeat(150)}`;
    const backup = readBackup(
      csTimerFile([
        {
          name: `  ${'練'.repeat(40)}`,
          solves: [
            [[0, 9000], 'R', comment, 1],
            [[0, 9000], 'R', 'PLL; "skip",\nなし', 2],
          ],
        },
      ]),
    );
    expect(backup.sessions[0].name).toBe('練'.repeat(30));
    expect(backup.solves.map(solve => solve.comment)).toEqual([
      `a${'🎉'.repeat(99)}`,
      'PLL; "skip",\nなし',
    ]);
    expect(backup.losses.comments).toBe(1);
  });

  it('gives the same ids after a rename, a new penalty and more solves', () => {
    const first = read(csTimerSolve(1, 9000), csTimerSolve(1, 9000));
    const later = readBackup(
      csTimerFile([
        {solves: []},
        {
          name: 'Main',
          solves: [
            csTimerSolve(1, 9000, 2000),
            csTimerSolve(1, 9000),
            csTimerSolve(2, 8000),
          ],
        },
      ]),
    );
    const ids = rows => rows.map(row => row.id);
    expect(new Set(ids(later.solves)).size).toBe(3);
    expect(ids(later.solves).slice(0, 2)).toEqual(ids(first.solves));
    expect(ids(later.sessions)).toEqual(ids(first.sessions));
  });

  it('gives only rows that sync accepts, and accounts for every entry', () => {
    const number = fc.oneof(fc.integer({min: -2, max: 20000}), fc.double());
    const text = fc.string({unit: 'binary', maxLength: 250});
    const entry = fc.oneof(
      fc.jsonValue(),
      fc.tuple(
        fc.array(number, {minLength: 2, maxLength: 3}),
        text,
        text,
        number,
      ),
    );
    fc.assert(
      fc.property(fc.oneof(text, number), fc.array(entry), (name, solves) => {
        const backup = readBackup(csTimerFile([{name, solves}]));
        const {misfires, unreadable, otherPuzzles} = backup.losses;
        backup.sessions.forEach(session => sessionSchema.parse(session));
        backup.solves.forEach(solve => solveSchema.parse(solve));
        expect(
          backup.solves.length + misfires + unreadable + otherPuzzles,
        ).toBe(solves.length);
      }),
      {seed: 4, numRuns: 500},
    );
  });
});

describe('any file', () => {
  const whole = csTimerFile([{name: 'Übung', solves: [csTimerSolve(1, 9000)]}]);

  it('reads the same with a byte order mark, indentation and CRLF', () => {
    const saved = JSON.stringify(JSON.parse(whole), null, 2).replaceAll(
      '\n',
      '\r\n',
    );
    expect(readBackup(`\ufeff${saved}\r\n`)).toEqual(readBackup(whole));
  });

  it('is marked when it was saved again in another encoding', () => {
    expect(readBackup(whole).isGarbled).toBe(false);
    expect(readBackup(Buffer.from(whole, 'latin1').toString()).isGarbled).toBe(
      true,
    );
  });

  it.each([
    ['empty', ' \n'],
    ['wrongFile', 'No.;Time;Comment;Scramble'],
    ['wrongFile', '{"name":"turnsplit"}'],
    ['wrongFile', 'null'],
    ['wrongFile', '[1]'],
    ['notUtf8', Buffer.from(`\ufeff${whole}`, 'utf16le').toString()],
    ['newerVersion', '{"format":"turnsplit","version":2}'],
    ['cutOff', '{"format":"turnsplit","version":1}'],
    ['cutOff', '{"session1":[],"properties":{"sessionData":"{\\"1\\":"}}'],
  ])('is refused as %s (%#)', (reason, text) => {
    expect(refusalOf(text)).toBe(reason);
  });

  it('is refused as cut off wherever it is cut', () => {
    for (let length = 1; length < whole.length; length++) {
      expect(refusalOf(whole.slice(0, length))).toBe('cutOff');
    }
  });

  it('is refused unread when it is over the limit', async () => {
    const file = {name: 'big.json', sizeBytes: 200000001, readText: jest.fn()};
    await expect(readBackupFile(file, () => {})).rejects.toMatchObject({
      reason: 'tooLarge',
    });
    expect(file.readText).not.toHaveBeenCalled();
  });
});
