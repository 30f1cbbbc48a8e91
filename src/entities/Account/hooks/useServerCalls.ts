import {useCallback} from 'react';
import {useServices} from '../../../shared/api';
import {ApiError, createServerCalls, type CallServer} from '../model';

/** Calls without a token. The HTTP client loads with the first, not at launch. */
export function useServerCalls(): CallServer {
  const {apiUrl} = useServices();
  return useCallback<CallServer>(
    (request, replySchema) =>
      apiUrl === null
        ? Promise.reject(new ApiError('unreachable'))
        : createServerCalls({baseURL: apiUrl})(request, replySchema),
    [apiUrl],
  );
}
