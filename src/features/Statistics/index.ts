export {
  usePersonalBestsQuery,
  useSessionOverviewQuery,
  useSolveLinesQuery,
  type SessionOverview,
} from './api/statisticsApi';
export {useCurrentAverages} from './hooks/useCurrentAverages';
export {PersonalBestNotice} from './ui/PersonalBestNotice';
export {SessionSummary} from './ui/SessionSummary';
