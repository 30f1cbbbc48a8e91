import {api, fromRuntime, tableTags} from '../../../shared/api';
import type {LocalDate} from '../../../shared/lib';
import {SOLVES} from '../../Solve/model';
import {
  CHALLENGE_ATTEMPTS,
  readChallengeDay,
  type ChallengeDay,
} from '../model';

export const {useChallengeDayQuery} = api.injectEndpoints({
  endpoints: build => ({
    challengeDay: build.query<ChallengeDay, LocalDate>({
      queryFn: fromRuntime(({database}, today) =>
        database.read(reader => readChallengeDay(reader, today)),
      ),
      providesTags: tableTags(CHALLENGE_ATTEMPTS.table, SOLVES.table),
    }),
  }),
});
