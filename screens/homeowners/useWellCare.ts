import { getNextCheckup, type Checkup } from '../../domain/homeowners/checkups';
import type { WellCare } from '../../domain/homeowners/records';
import type { Job } from '../../domain/jobs/records';
import { useToday } from '../../hooks/useToday';
import { useRecord } from '../../store/records/hooks';
import { useCompany } from '../../store/session/hooks';

export interface CurrentWellCare extends WellCare, Checkup {
  job: Job | undefined;
}

/** The well's record with `dueDate` brought up to date, or `undefined` without checkups. */
export function useWellCare(wellId: string): CurrentWellCare | undefined {
  const today = useToday();
  const { timeZone } = useCompany();
  const care = useRecord('wellCare', wellId);
  const job = useRecord('job', care?.jobId);
  return care && { ...care, ...getNextCheckup(care, job, { today, timeZone }), job };
}
