import {
  readCurrentAverages,
  readLines,
  readPersonalBests,
  readSessionBests,
  readTotals,
  readTrend,
  STATS_TABLE,
  type Averages,
  type Bests,
  type SolveLine,
  type Totals,
  type Trend,
} from '../../../entities/Solve/model/stats';
import {api, fromRuntime, tableTags} from '../../../shared/api';

export interface SessionOverview {
  sessionId: string;
  totals: Totals;
  bests: Bests;
  trend: Trend;
}

interface LineRange {
  sessionId: string;
  first: number;
  count: number;
}

const providesTags = tableTags(STATS_TABLE);

export const {
  useCurrentAveragesQuery,
  usePersonalBestsQuery,
  useSessionOverviewQuery,
  useSolveLinesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    currentAverages: build.query<Averages, string>({
      queryFn: fromRuntime(({database}, sessionId) =>
        readCurrentAverages(database, sessionId),
      ),
      providesTags,
    }),
    personalBests: build.query<Bests, void>({
      queryFn: fromRuntime(({database}) => readPersonalBests(database)),
      providesTags,
    }),
    sessionOverview: build.query<SessionOverview, string>({
      queryFn: fromRuntime(({database}, sessionId) =>
        database.read(async reader => ({
          sessionId,
          totals: await readTotals(reader, sessionId),
          bests: await readSessionBests(reader, sessionId),
          trend: await readTrend(reader, sessionId),
        })),
      ),
      providesTags,
      structuralSharing: false,
    }),
    solveLines: build.query<SolveLine[], LineRange>({
      queryFn: fromRuntime(({database}, {sessionId, first, count}) =>
        database.read(reader => readLines(reader, sessionId, first, count)),
      ),
      providesTags,
      keepUnusedDataFor: 5,
    }),
  }),
});
