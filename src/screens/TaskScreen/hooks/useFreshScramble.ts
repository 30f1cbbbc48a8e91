import {useId} from 'react';
import {freshScramble} from '../../../features/Scrambling';
import {api, fromRuntime} from '../../../shared/api';

const {useTaskScrambleQuery} = api.injectEndpoints({
  endpoints: build => ({
    taskScramble: build.query<string, string>({
      queryFn: fromRuntime(freshScramble),
    }),
  }),
});

/** Another for each component that mounts. */
export function useFreshScramble(): {
  data?: string;
  isError: boolean;
  refetch(): unknown;
} {
  return useTaskScrambleQuery(useId());
}
