import type { ServiceRequest } from '../../domain/jobs/records';
import { useRecordsBy } from '../../store/records/hooks';
import { sortNewestFirst } from '../../utils/sorting';

/** Newest first. Among new requests, those with no water come before the others. */
export function useServiceRequests(status: ServiceRequest['status']): ServiceRequest[] {
  const requests = sortNewestFirst(
    useRecordsBy('serviceRequest', 'status', status),
    request => request.createdAt,
  );
  return status === 'new'
    ? [
        ...requests.filter(({ isNoWater }) => isNoWater),
        ...requests.filter(({ isNoWater }) => !isNoWater),
      ]
    : requests;
}
