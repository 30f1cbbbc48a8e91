import {dailySeed} from '../../../entities/Challenge/model';
import {scrambleFromSeed} from '../../../features/Scrambling';
import {api, fromRuntime} from '../../../shared/api';
import {readLocal, writeLocal, type LocalKey} from '../../../shared/database';
import type {LocalDate} from '../../../shared/lib';

/** Kept, because finding it again would build the solver's tables. */
const DAILY_SCRAMBLE: LocalKey<{date: LocalDate; scramble: string} | null> = {
  name: 'dailyScramble',
  scope: 'device',
  initial: null,
};

export const {useDailyScrambleQuery} = api.injectEndpoints({
  endpoints: build => ({
    dailyScramble: build.query<string, LocalDate>({
      queryFn: fromRuntime(async ({profiles: {device}, services}, date) => {
        const kept = await readLocal(device, DAILY_SCRAMBLE);
        if (kept?.date === date) {
          return kept.scramble;
        }
        const scramble = await scrambleFromSeed(dailySeed(date));
        device
          .write(tx => writeLocal(tx, DAILY_SCRAMBLE, {date, scramble}))
          .catch(error => services.crashReports.record(error));
        return scramble;
      }),
    }),
  }),
});
