import type { ReactElement } from 'react';
import type { SheetProps } from '../../components/ModalSheet';
import type { Job } from '../../domain/jobs/records';

/** Changes the crew and date of a job without dragging. */
export function MoveJobSheet(_props: SheetProps & { job: Job }): ReactElement | null {
  return null;
}
