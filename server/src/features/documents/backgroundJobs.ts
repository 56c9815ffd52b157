import type { BackgroundJob } from '../../jobs/job';
import { deliverDocumentJob } from './deliveries';
import { sendReceiptJob } from './receipts';
import { queueOverdueRemindersJob } from './reminders';

export const documentBackgroundJobs: BackgroundJob<unknown>[] = [
  deliverDocumentJob,
  sendReceiptJob,
  queueOverdueRemindersJob,
];
