import {useToday} from '../../../shared/ui';
import {useIsPremium} from '../../Account';
import {useTaskHistoryQuery} from '../api/taskResultApi';
import {freeHistoryStart, type TaskHistory} from '../model';

/** The results that the user's tier shows. */
export function useTaskHistory(): {
  data?: TaskHistory;
  isError: boolean;
  refetch(): unknown;
} {
  const today = useToday();
  return useTaskHistoryQuery(useIsPremium() ? 0 : freeHistoryStart(today));
}
