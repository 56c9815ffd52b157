import assert from 'node:assert/strict';
import { calculateTotals } from '../../domain/money';

/** The record type that each reference field names. */
const parentTypesByField = {
  customerId: 'customer',
  siteId: 'site',
  wellId: 'well',
  jobId: 'job',
  installJobId: 'job',
  pullJobId: 'job',
  crewId: 'crew',
  memberId: 'member',
  quoteId: 'quote',
  invoiceId: 'invoice',
  truckId: 'truck',
  shiftId: 'shift',
  kindId: 'pieceKind',
};

function assertUnique(subject, values) {
  const duplicate = [...values].sort().find((value, index, sorted) => value === sorted[index + 1]);
  assert.ok(duplicate === undefined, `Duplicate ${subject}: ${duplicate}`);
}

function checkUniqueness({ shift, equipment, quote, invoice }) {
  assertUnique(
    'open shift of member',
    shift.filter(({ outAt }) => outAt === null).map(({ memberId }) => memberId),
  );
  assertUnique(
    'installed serial in well',
    equipment
      .filter(({ status, serial }) => status === 'installed' && serial !== '')
      .map(({ wellId, serial }) => `${wellId} ${serial.toUpperCase()}`),
  );
  assertUnique(
    'document number',
    [...quote, ...invoice].map(({ number }) => number),
  );
  assertUnique(
    'invoice of job',
    invoice.filter(({ jobId, status }) => jobId && status !== 'void').map(({ jobId }) => jobId),
  );
}

function checkTotals({ quote, invoice }) {
  for (const { number, lines, taxRate, subtotal, tax, total } of [...quote, ...invoice]) {
    assert.deepEqual(
      { number, subtotal, tax, total },
      { number, ...calculateTotals(lines, taxRate) },
    );
  }
}

/** Each cent that a customer paid toward an invoice is on one of their invoices, or is credit. */
function checkPaidAmounts({ invoice, payment, customerAccount }) {
  const differencesByCustomerId = new Map();
  function addCents(customerId, cents) {
    differencesByCustomerId.set(customerId, (differencesByCustomerId.get(customerId) ?? 0) + cents);
  }
  for (const { customerId, invoiceId, status, method, cents, refunds } of payment) {
    if (invoiceId && status === 'succeeded' && method !== 'credit') {
      addCents(customerId, cents);
      refunds.forEach(refund => addCents(customerId, -refund.cents));
    }
  }
  for (const { number, customerId, paidCents, total, status } of invoice) {
    assert.ok(paidCents >= 0 && paidCents <= total, `${number} has ${paidCents} of ${total} paid`);
    assert.ok(status !== 'paid' || paidCents === total, `${number} is paid with a balance`);
    addCents(customerId, -paidCents);
  }
  customerAccount.forEach(({ id, creditCents }) => addCents(id, -creditCents));
  differencesByCustomerId.forEach((cents, customerId) =>
    assert.ok(cents === 0, `The payments of customer ${customerId} differ by ${cents} cents`),
  );
}

function checkReferences(recordsByType) {
  const records = Object.values(recordsByType).flat();
  for (const [field, parentType] of Object.entries(parentTypesByField)) {
    const parentIds = new Set(recordsByType[parentType].map(({ id }) => id));
    const orphan = records.find(record => record[field] && !parentIds.has(record[field]));
    assert.ok(!orphan, `No ${parentType} for the ${field} of ${JSON.stringify(orphan)}`);
  }
}

export function checkInvariants(recordsByType) {
  checkUniqueness(recordsByType);
  checkTotals(recordsByType);
  checkPaidAmounts(recordsByType);
  checkReferences(recordsByType);
}
