import type { Job } from '../jobs/records';

/** Small beside a new job's order, which is its creation time in ms, so new jobs stay last. */
const orderStep = 1024;

export function sortByBoardOrder(jobs: readonly Job[]): Job[] {
  return [...jobs].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

/** The `order` that puts `job` at `index` among `siblings`, which are sorted and exclude it. */
export function computeOrderAtIndex(job: Job, siblings: readonly Job[], index: number): number {
  const previous = siblings[index - 1];
  const next = siblings[index];
  if (previous && next) {
    return (previous.order + next.order) / 2;
  }
  if (previous) {
    return previous.order + orderStep;
  }
  return next ? next.order - orderStep : job.order;
}
