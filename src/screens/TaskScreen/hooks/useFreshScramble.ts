import {useState} from 'react';
import {scrambleFromSeed} from '../../../features/Scrambling';
import {api, fromRuntime} from '../../../shared/api';

const {useTaskScrambleQuery} = api.injectEndpoints({
  endpoints: build => ({
    taskScramble: build.query<string, number>({
      queryFn: fromRuntime((_, seed) => scrambleFromSeed(seed)),
    }),
  }),
});

/** Not from the timer's stock, whose first scramble the user has already seen. */
export function useFreshScramble(): {
  data?: string;
  isError: boolean;
  refetch(): unknown;
} {
  const [seed] = useState(() => Math.floor(Math.random() * 2 ** 32));
  return useTaskScrambleQuery(seed);
}
