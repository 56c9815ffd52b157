import { putRecord } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule } from '../rule';
import { assertValid, checkEmail, checkPhone, checkText, maxLengths } from '../validation';
import { createArchiveRule } from './archiveRule';
import type { CustomerFields } from './records';

function validateCustomer(customer: CustomerFields): void {
  assertValid({
    name: checkText(customer.name, { required: true, maxLength: maxLengths.name }),
    phone: checkPhone(customer.phone),
    email: checkEmail(customer.email),
    notes: checkText(customer.notes, { maxLength: maxLengths.notes }),
  });
}

const createCustomer: Rule<{ id: string; name: string } & Partial<CustomerFields>> = {
  permission: 'customers.edit',
  *apply(input, { occurredAt }) {
    const customer = { phone: '', email: '', notes: '', ...input };
    validateCustomer(customer);
    yield* requireUnusedId('customer', customer.id);
    return [putRecord('customer', { archived: false, createdAt: occurredAt, ...customer })];
  },
};

const updateCustomer: Rule<Patch<CustomerFields>> = {
  permission: 'customers.edit',
  *apply(patch) {
    const customer = { ...(yield* requireRecord('customer', patch.id)), ...patch };
    validateCustomer(customer);
    return [putRecord('customer', customer)];
  },
};

export const customerRules = {
  createCustomer,
  updateCustomer,
  archiveCustomer: createArchiveRule('customer', { archived: true }),
  restoreCustomer: createArchiveRule('customer', { archived: false }),
};
