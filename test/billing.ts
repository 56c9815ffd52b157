import { findCustomerAccount } from '../domain/billing/account';
import { upsertGatewayPayment } from '../domain/billing/gatewayPayments';
import { findBillingSettings } from '../domain/billing/settingsRules';
import { buildNewCompany } from '../domain/company/rules';
import { applyMutation } from '../domain/mutations';
import { putRecord } from '../domain/records';
import { getRecord, listRecords, runRuleSteps } from '../store/records/queries';
import { addConfirmedChanges } from '../store/records/tables';

export const ruleContext = {
  companyId: 'company',
  memberId: 'member',
  role: 'owner' as const,
  occurredAt: '2027-01-11T15:00:00.000Z',
};

export function buildLine(unitCents, fields = {}) {
  return { desc: 'Submersible pump', qty: 1, unit: 'each', unitCents, taxable: false, ...fields };
}

/** A company at 8% tax with one customer and site, on which rules and member-free steps run. */
export function createBillingCompany() {
  const company = buildNewCompany({
    id: 'company',
    name: 'Test Wells',
    timeZone: 'America/Chicago',
  });
  let tables = addConfirmedChanges({}, [putRecord('company', { ...company, taxRate: 8 })]);
  let idCount = 0;

  const runSteps = steps => runRuleSteps(tables, steps);
  const saveChanges = changes => (tables = addConfirmedChanges(tables, changes));
  const get = (type, id) => getRecord(tables, type, id);

  function apply(type, input, context = {}) {
    const changes = runSteps(applyMutation({ type, input }, { ...ruleContext, ...context }));
    saveChanges(changes);
    return changes;
  }

  /** Applies a mutation that takes a new ID, and returns the ID. */
  function create(type, input, context = {}) {
    idCount += 1;
    const id = `test-${String(idCount).padStart(4, '0')}`;
    apply(type, { id, ...input }, context);
    return id;
  }

  const customerId = create('createCustomer', { name: 'Dana Whitfield' });
  const siteId = create('createSite', { customerId, address: '4182 Quarry Ridge Rd' });

  return {
    customerId,
    siteId,
    apply,
    create,
    runSteps,
    saveChanges,
    get,
    getTables: () => tables,
    list: type => listRecords(tables, type),
    getCreditCents: () => runSteps(findCustomerAccount(customerId)).creditCents,
    /** The error that the mutation throws, or `null` when it applies. */
    getRefusal(type, input, context = {}) {
      try {
        apply(type, input, context);
        return null;
      } catch (error) {
        return error;
      }
    },
    markPaymentsReady() {
      const settings = runSteps(findBillingSettings('company'));
      saveChanges([putRecord('billingSettings', { ...settings, paymentStatus: 'ready' })]);
    },
    createQuote: (cents, fields = {}) =>
      create('createQuote', { customerId, siteId, lines: [buildLine(cents)], ...fields }),
    /** An invoice that the customer has received. */
    issueInvoice(cents, fields = {}) {
      const id = create('createInvoice', { customerId, lines: [buildLine(cents)], ...fields });
      apply('handOverDocument', { type: 'invoice', documentId: id });
      return id;
    },
    recordCheck: (documentId, cents, fields = {}) =>
      create('recordPayment', { type: 'invoice', documentId, method: 'check', cents, ...fields }),
    reportGatewayPayment(documentId, cents, status, fields = {}) {
      const state = {
        type: 'invoice' as const,
        documentId,
        id: 'gateway-payment',
        externalId: 'pay_1',
        method: 'ach' as const,
        cents,
        status,
        label: '',
        failure:
          status === 'failed'
            ? {
                kind: 'returned' as const,
                reason: 'Account closed',
                occurredAt: ruleContext.occurredAt,
              }
            : null,
        refunds: [],
        ...fields,
      };
      saveChanges(runSteps(upsertGatewayPayment(state, ruleContext)));
    },
  };
}
