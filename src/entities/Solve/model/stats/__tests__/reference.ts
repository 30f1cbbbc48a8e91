import {CHALLENGE_SESSION_ID} from '../../../../Session/model';

// The rules again, as slowly and plainly as they can be written.

const SIZES = {single: 1, mo3: 3, ao5: 5, ao12: 12, ao100: 100};
const TRIMS = {single: 0, mo3: 0, ao5: 1, ao12: 1, ao100: 5};

const sum = values => values.reduce((a, b) => a + b, 0);
const inOrder = (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
const timeOf = ({timeMs, penalty}) =>
  ({none: timeMs, plus2: timeMs + 2000, dnf: Infinity})[penalty];

export function naiveValue(times, end, category) {
  const size = SIZES[category];
  if (end + 1 < size) {
    return null;
  }
  const window = times.slice(end + 1 - size, end + 1);
  if (window.filter(time => time === Infinity).length >= 2) {
    return Infinity;
  }
  const trim = TRIMS[category];
  const kept = window.sort((a, b) => a - b).slice(trim, size - trim);
  return Math.floor(sum(kept) / kept.length);
}

function bestsAmong(rated) {
  const bests = {};
  for (const solve of [...rated].sort(inOrder)) {
    for (const category of Object.keys(SIZES)) {
      const valueMs = solve[category] ?? Infinity;
      if (valueMs < (bests[category]?.valueMs ?? Infinity)) {
        bests[category] = {
          category,
          valueMs,
          solveId: solve.id,
          sessionId: solve.sessionId,
          achievedAt: solve.createdAt,
        };
      }
    }
  }
  return bests;
}

export function naiveSession(solves, sessionId) {
  const rated = solves
    .filter(solve => solve.sessionId === sessionId && solve.deletedAt === null)
    .map(solve => ({...solve}))
    .sort(inOrder);
  const counted = rated.filter(solve => solve.startState === null);
  const times = counted.map(timeOf);
  counted.forEach((solve, end) => {
    for (const category of Object.keys(SIZES)) {
      solve[category] = naiveValue(times, end, category);
    }
  });
  const finished = times.filter(time => time !== Infinity);
  return {
    sessionId,
    rated,
    bests: bestsAmong(rated),
    totals: {
      solves: rated.length,
      counted: counted.length,
      finished: finished.length,
      meanMs: finished.length
        ? Math.floor(sum(finished) / finished.length)
        : null,
    },
  };
}

export function naivePersonalBests(sessions) {
  return bestsAmong(
    sessions
      .filter(({sessionId}) => sessionId !== CHALLENGE_SESSION_ID)
      .flatMap(({rated}) => rated),
  );
}
