export const CSTIMER_START = 1700000000;

interface SampleSession {
  name?: unknown;
  scrType?: string;
  solves: unknown[];
}

/** Solve `number` of a csTimer session with one a minute. */
export function csTimerSolve(number: number, ms: number, penalty = 0) {
  return [
    [penalty, ms],
    "R U2 F' L D2 B R' U F2 D' L2 B' U R2 F D L' B2 U' R",
    '',
    CSTIMER_START + number * 60,
  ];
}

export function csTimerFile(sessions: SampleSession[]): string {
  const file: Record<string, unknown> = {};
  const sessionData: Record<number, object> = {};
  sessions.forEach(({name, scrType, solves}, at) => {
    file[`session${at + 1}`] = solves;
    sessionData[at + 1] = {name: name ?? at + 1, opt: {scrType}, rank: at + 1};
  });
  return JSON.stringify({
    ...file,
    properties: {sessionData: JSON.stringify(sessionData)},
  });
}
