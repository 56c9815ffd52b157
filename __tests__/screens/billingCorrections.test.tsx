import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { buildLine } from '../../test/billing';
import { openCorrection } from '../../test/corrections';
import { pressButton } from '../../test/renderApp';
import { applyOnServer, listOnServer, seedWell, startApiServer } from '../../test/testPhone';

const lines = [buildLine(10_000)];
const notes = 'Gate code 1234';

let server;
let site;
beforeEach(async () => {
  server = await startApiServer();
  const { customerId, siteId } = seedWell(server);
  site = { customerId, siteId };
});

const createOnServer = type => applyOnServer(server, type, { ...site, lines });

test.each([
  {
    type: 'createQuote',
    buildInput: () => ({ id: randomUUID(), ...site, lines, notes }),
    buttonName: 'Save draft',
    recordType: 'quote',
    expected: { notes, total: 10_000 },
  },
  {
    type: 'updateQuote',
    buildInput: () => ({ id: createOnServer('createQuote'), notes }),
    buttonName: 'Save draft',
    recordType: 'quote',
    expected: { notes },
  },
  {
    type: 'createInvoice',
    buildInput: () => ({ id: randomUUID(), ...site, lines, notes }),
    buttonName: 'Save draft',
    recordType: 'invoice',
    expected: { notes, total: 10_000 },
  },
  {
    type: 'updateInvoice',
    buildInput: () => ({ id: createOnServer('createInvoice'), notes }),
    buttonName: 'Save draft',
    recordType: 'invoice',
    expected: { notes },
  },
  {
    type: 'updateBillingPreferences',
    buildInput: () => ({ defaultDueDays: 15 }),
    buttonName: 'Save',
    recordType: 'billingSettings',
    expected: { defaultDueDays: 15 },
  },
  {
    type: 'raiseNextNumbers',
    buildInput: () => ({ nextInvoiceNumber: 500 }),
    buttonName: 'Save',
    recordType: 'billingSettings',
    expected: { nextInvoiceNumber: 500 },
  },
  {
    type: 'createPriceItem',
    buildInput: () => ({
      id: randomUUID(),
      name: 'Check valve',
      unit: 'each',
      priceCents: 4_500,
      taxable: true,
    }),
    buttonName: 'Save',
    recordType: 'priceItem',
    expected: { name: 'Check valve', priceCents: 4_500 },
  },
])(
  'a rejected $type is saved again from its editor',
  async ({ type, buildInput, buttonName, recordType, expected }) => {
    await openCorrection(server, { type, input: buildInput() });

    await pressButton(buttonName);

    await waitFor(() => expect(listOnServer(server, recordType)).toMatchObject([expected]));
    expect(screen.queryByText(/was not saved/)).toBeNull();
  },
);
