import type { Delivery } from '@domain/billing/records';
import { isOverdue, isQuote, isSendable } from '@domain/billing/status';
import { toCalendarDate } from '@domain/calendar';
import { hasPermission } from '@domain/permissions';
import { putRecord } from '@domain/records';
import { requireRecord, type RuleContext } from '@domain/rule';
import { enqueueJob, type BackgroundJob } from '../../jobs/job';
import { runCompanyWrite, type CompanyWrite } from '../../records/companyWrite';
import { readSnapshot } from '../../records/readSnapshot';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { buildDocumentMessage, buildReminderMessage } from './documentMessages';
import { findDocumentRecords, getParentReference } from './documentRecords';
import { transports, UndeliverableError } from './transports';

interface DeliveryRequest {
  companyId: string;
  deliveryId: string;
  hasPaymentDetails: boolean;
  isReminder?: boolean;
  retryCount?: number;
}

type DeliveryOutcome = Pick<Delivery, 'status' | 'failureReason'>;

const retryDelaysMinutes = [1, 5, 15, 60, 180];

async function transmitDelivery(
  services: Services,
  { companyId, hasPaymentDetails, isReminder }: DeliveryRequest,
  delivery: Delivery,
): Promise<void> {
  const reference = getParentReference(delivery);
  const company = await readSnapshot(services, companyId, requireRecord('company', companyId));
  const records = await readSnapshot(services, companyId, findDocumentRecords(reference));
  const { document } = records;
  const today = toCalendarDate(new Date().toISOString(), company.timeZone);
  if (!isSendable(document, today)) {
    throw new UndeliverableError('document_closed');
  }
  // An invoice that was paid while its reminder waited goes out as a plain copy.
  const needsReminder = isReminder && !isQuote(document) && isOverdue(document, today);
  await transports[delivery.method](services, {
    ...records,
    company,
    recipient: delivery.recipient,
    link: { ...reference, companyId, deliveryId: delivery.id, hasPaymentDetails },
    subjectPrefix: needsReminder ? 'Reminder: ' : '',
    message: needsReminder
      ? buildReminderMessage(company.name, document)
      : buildDocumentMessage(company.name, records, today),
  });
}

/** Returns `null` after enqueuing a retry. */
async function attemptDelivery(
  services: Services,
  request: DeliveryRequest,
  delivery: Delivery,
): Promise<DeliveryOutcome | null> {
  try {
    await transmitDelivery(services, request, delivery);
    return { status: 'sent', failureReason: '' };
  } catch (error) {
    if (error instanceof UndeliverableError) {
      return { status: 'failed', failureReason: error.message };
    }
    const { deliveryId, retryCount = 0 } = request;
    services.logger.warn(
      { reason: String(error), deliveryId, retryCount },
      'A delivery attempt failed',
    );
    const delayMinutes = retryDelaysMinutes[retryCount];
    if (delayMinutes === undefined) {
      return { status: 'failed', failureReason: 'retries_exhausted' };
    }
    const retry = { ...request, retryCount: retryCount + 1 };
    await enqueueJob(services.database, deliverDocumentJob, retry, { delayMinutes });
    return null;
  }
}

/** A delivery that was revoked during the attempt stays revoked. */
async function saveOutcome(
  write: CompanyWrite,
  deliveryId: string,
  outcome: DeliveryOutcome,
): Promise<void> {
  const [delivery] = await loadRecords(write, 'delivery', 'id', deliveryId);
  if (delivery?.status === 'queued') {
    await write.saveChanges([putRecord('delivery', { ...delivery, ...outcome })]);
  }
}

/**
 * Counts its own retries, so that the last one can mark the delivery as failed. `maxAttempts`
 * covers only a database error or a stopped process.
 */
export const deliverDocumentJob: BackgroundJob<DeliveryRequest> = {
  name: 'deliver_document',
  maxAttempts: 10,
  async run(request, services) {
    const { companyId, deliveryId } = request;
    const scope = { database: services.database, companyId };
    const [delivery] = await loadRecords(scope, 'delivery', 'id', deliveryId);
    if (delivery?.status !== 'queued') {
      return;
    }
    const outcome = await attemptDelivery(services, request, delivery);
    if (outcome) {
      await runCompanyWrite(services.database, companyId, write =>
        saveOutcome(write, deliveryId, outcome),
      );
    }
  },
};

/** The `afterSave` of `sendDocument`. The link and the PDF show no more than the sender may read. */
export function enqueueDelivery(
  { database, companyId }: CompanyWrite,
  { input, context }: { input: { id: string }; context: RuleContext },
): Promise<void> {
  return enqueueJob(database, deliverDocumentJob, {
    companyId,
    deliveryId: input.id,
    hasPaymentDetails: hasPermission(context.role, 'payments.manage'),
  });
}
