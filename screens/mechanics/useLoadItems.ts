import type { LoadItem } from '../../domain/mechanics/records';
import { useRecordsBy } from '../../store/records/hooks';

export function useLoadItems(jobId: string): LoadItem[] {
  return [...useRecordsBy('loadItem', 'jobId', jobId)].sort(
    (first, second) => first.order - second.order,
  );
}
