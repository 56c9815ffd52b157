import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isIssuedSale, wasReceived } from '@domain/accounting/books';
import type { AccountingLink, LedgerRecordType } from '@domain/accounting/records';
import { isOpeningBalance } from '@domain/billing/status';
import {
  deleteRecord,
  putRecord,
  type RecordChange,
  type RecordMap,
  type RecordType,
} from '@domain/records';
import type { Logger } from 'pino';
import { LedgerRefusal, type AccountingGateway } from '../../gateways/accounting';
import { loadRecords, type CompanyScope } from '../../records/recordQueries';
import { buildCustomerBody, buildInvoiceBody, buildPaymentBody } from './ledgerBodies';

/** More than one, so that a single record on which the ledger crashes cannot block the others. */
const maxOutageCount = 3;

class DependencyFailure extends Error {}

/** Sends records after their dependencies, each at most once, and collects the changed links. */
export class LedgerSender {
  readonly linkChanges: RecordChange[] = [];
  private readonly refsByRecordId = new Map<string, string | null>();
  private outageCount = 0;

  constructor(
    private readonly scope: CompanyScope,
    private readonly gateway: AccountingGateway,
    private readonly logger: Logger,
  ) {}

  get isLedgerDown(): boolean {
    return this.outageCount >= maxOutageCount;
  }

  async sendChange(type: LedgerRecordType, id: string): Promise<void> {
    await this.sendRecord(type, id);
    // A deposit does not change when its draft invoice is issued, but its `invoiceRef` does.
    const invoice = type === 'invoice' ? await this.findRecord('invoice', id) : undefined;
    for (const paymentId of invoice?.paymentIds ?? []) {
      await this.sendRecord('payment', paymentId);
    }
  }

  private async findRecord<T extends RecordType>(
    type: T,
    id: string,
  ): Promise<RecordMap[T] | undefined> {
    return (await loadRecords(this.scope, type, 'id', id))[0];
  }

  /** Returns the ledger's ID of the record, or `null` when it has none. */
  private async sendRecord(type: LedgerRecordType, id: string): Promise<string | null> {
    if (!this.refsByRecordId.has(id)) {
      const previous = await this.findRecord('accountingLink', id);
      const link = await this.updateLink(type, id, previous);
      if (link && !isDeepStrictEqual(link, previous)) {
        this.linkChanges.push(putRecord('accountingLink', link));
      } else if (!link && previous) {
        this.linkChanges.push(deleteRecord('accountingLink', id));
      }
      this.refsByRecordId.set(id, link?.acctRef ?? null);
    }
    return this.refsByRecordId.get(id) ?? null;
  }

  private async updateLink(
    recordType: LedgerRecordType,
    id: string,
    previous: AccountingLink | undefined,
  ): Promise<AccountingLink | null> {
    const { companyId } = this.scope;
    try {
      const body = await this.buildBody(recordType, id);
      if (!body) {
        if (previous && recordType === 'customer') {
          await this.gateway.unlinkCustomer(companyId, id);
        }
        return null;
      }
      const contentHash = createHash('sha256').update(JSON.stringify(body)).digest('base64url');
      if (previous?.status === 'synced' && previous.contentHash === contentHash) {
        return previous;
      }
      const acctRef = await this.gateway.putEntry(companyId, `${recordType}s`, id, body);
      return {
        id,
        recordType,
        status: 'synced',
        acctRef,
        contentHash,
        errorCode: null,
        errorDetail: '',
      };
    } catch (error) {
      const acctRef = previous?.acctRef ?? null;
      return {
        id,
        recordType,
        status: 'failed',
        acctRef,
        contentHash: '',
        ...this.classifyError(error),
      };
    }
  }

  private classifyError(error: unknown): Pick<AccountingLink, 'errorCode' | 'errorDetail'> {
    if (error instanceof DependencyFailure) {
      return { errorCode: 'dependency_failed', errorDetail: '' };
    }
    if (error instanceof LedgerRefusal) {
      return error.code === 'duplicate_name' || error.code === 'duplicate_number'
        ? { errorCode: error.code, errorDetail: '' }
        : { errorCode: 'refused', errorDetail: error.message };
    }
    this.outageCount += 1;
    this.logger.warn({ reason: String(error) }, 'Accounting service call failed');
    return { errorCode: 'unreachable', errorDetail: '' };
  }

  private async requireRef(type: LedgerRecordType, id: string): Promise<string> {
    const ref = await this.sendRecord(type, id);
    if (ref === null) {
      throw new DependencyFailure(`The ${type} ${id} is not in the ledger`);
    }
    return ref;
  }

  /** Returns `null` for a record that is deleted or does not belong in the ledger. */
  private async buildBody(type: LedgerRecordType, id: string): Promise<object | null> {
    if (type === 'customer') {
      const customer = await this.findRecord(type, id);
      return customer ? buildCustomerBody(customer) : null;
    }
    if (type === 'invoice') {
      const invoice = await this.findRecord(type, id);
      return invoice && isIssuedSale(invoice)
        ? buildInvoiceBody(invoice, await this.requireRef('customer', invoice.customerId))
        : null;
    }
    const payment = await this.findRecord(type, id);
    const invoice = payment?.invoiceId ? await this.findRecord('invoice', payment.invoiceId) : null;
    if (!payment || !wasReceived(payment) || (invoice && isOpeningBalance(invoice))) {
      return null;
    }
    return buildPaymentBody(
      payment,
      await this.requireRef('customer', payment.customerId),
      invoice && isIssuedSale(invoice) ? await this.requireRef('invoice', invoice.id) : null,
    );
  }
}
