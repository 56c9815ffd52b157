import { createJob, postRecord } from './records';

/** Installs a pump with the serial A100 on a new job at a new well. */
export async function installPump(member, fields = {}) {
  const job = await createJob(member);
  return postRecord(member, '/equipment', {
    wellId: job.wellId,
    jobId: job.id,
    type: 'pump',
    serial: 'A100',
    ...fields,
  });
}
