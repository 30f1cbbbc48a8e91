import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import type {Runtime} from './runtime';

interface TableTag {
  type: 'Table';
  id: string;
}

/** Slices inject their endpoints. A commit invalidates the tables it changed. */
export const api = createApi({
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['Table'],
  endpoints: () => ({}),
});

export function tableTags(...tables: string[]): TableTag[] {
  return tables.map(id => ({type: 'Table', id}));
}

/** Makes a `queryFn`. `work` gives null for nothing, never undefined. */
export function fromRuntime<Result, Arg>(
  work: (runtime: Runtime, arg: Arg) => Promise<Result>,
): (
  arg: Arg,
  query: BaseQueryApi,
) => Promise<{data: Result} | {error: string}> {
  return async (arg, {extra}) => {
    const runtime = extra as Runtime;
    try {
      return {data: await work(runtime, arg)};
    } catch (error) {
      runtime.services.crashReports.record(error);
      return {error: String(error)};
    }
  };
}
