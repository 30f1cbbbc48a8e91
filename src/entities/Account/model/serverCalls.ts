import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {z} from 'zod';
import {ApiError} from './ApiError';
import {REFUSAL_STATUS, type RefusalCode} from './protocol';

const TIMEOUT_MS = 60_000;

/** Makes one request and checks its reply. It fails only with an `ApiError`. */
export type CallServer = <Reply>(
  request: AxiosRequestConfig,
  replySchema: z.ZodType<Reply>,
) => Promise<Reply>;

function errorFrom(response: AxiosResponse | undefined): ApiError {
  if (!response) {
    return new ApiError('unreachable');
  }
  const code = response.data?.error as RefusalCode;
  return new ApiError(
    REFUSAL_STATUS[code] === response.status ? code : 'serverFailed',
    Number(response.headers['retry-after']) * 1000 || 0,
  );
}

export function createServerCalls(defaults: AxiosRequestConfig): CallServer {
  return async (request, replySchema) => {
    const {data} = await axios
      .request({timeout: TIMEOUT_MS, ...defaults, ...request})
      .catch((error: {response?: AxiosResponse}) => {
        throw errorFrom(error.response);
      });
    // A hotel's Wi-Fi answers 200 with a login page, which must not pass for a yes.
    const reply = replySchema.safeParse(data);
    if (!reply.success) {
      throw new ApiError('serverFailed');
    }
    return reply.data;
  };
}
