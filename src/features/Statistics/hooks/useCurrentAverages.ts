import {skipToken} from '@reduxjs/toolkit/query/react';
import type {Averages} from '../../../entities/Solve/model/stats';
import {useCurrentAveragesQuery} from '../api/statisticsApi';

const NONE: Averages = {ao5: null, ao12: null};

export function useCurrentAverages(sessionId: string | undefined): Averages {
  return useCurrentAveragesQuery(sessionId ?? skipToken).data ?? NONE;
}
