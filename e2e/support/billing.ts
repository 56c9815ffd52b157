import { createCustomerWithWell } from './backend';

export const pumpLine = { desc: 'Pump', qty: 1, unit: 'each', unitCents: 10_000, taxable: true };

/** A draft of $108.00 for Dana Whitfield. */
export async function createInvoice(owner) {
  const { customer } = await createCustomerWithWell(owner);
  return owner.create('/invoices', { customerId: customer.id, lines: [pumpLine] });
}

export async function openDocument(phone, number) {
  await phone.openTab('Money');
  await phone.tapText(number.startsWith('Q') ? 'Quotes' : 'Invoices');
  await phone.page.getByRole('searchbox').fill(number);
  await phone.tap(new RegExp(number));
}

export async function startQuote(phone, customerName = 'Dana Whitfield') {
  await phone.openTab('Money');
  await phone.tap('New quote or invoice');
  await phone.tap(/New quote$/);
  await phone.tap('Customer: Choose');
  await phone.page.getByRole('dialog').getByRole('searchbox').fill(customerName);
  await phone.tapText(customerName);
}

export async function addCustomLine(phone, description, price) {
  await phone.tap(/Add item/);
  await phone.tap('Type a custom line');
  await phone.fill({ Description: description, 'Unit price': price });
  await phone.tap('Save');
}
