import { createCustomerWithWell } from './support/backend';
import { addCustomLine, startQuote } from './support/billing';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

let owner;
test.beforeEach(async ({ backend }) => {
  owner = await backend.createOwner();
  await createCustomerWithWell(owner);
});

test('a refused save scrolls the error under a text field into view', async ({ phone }) => {
  await phone.launch(owner);
  await startQuote(phone);
  await addCustomLine(phone, 'Pressure switch', '100');
  await phone.fill({ Deposit: '9,000' });
  await phone.getField('Deposit').evaluate(input => input.scrollIntoView({ block: 'end' }));

  await phone.tap('Save draft');

  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a refused save scrolls back to a picker that was left empty', async ({ phone }) => {
  await phone.launch(owner);
  await phone.openTab('Money');
  await phone.tap('New quote or invoice');
  await phone.tap(/New quote$/);
  await phone.fill({ Terms: 'One year on parts and labor.' });

  await phone.tap('Save draft');

  await expect(phone.page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
});
