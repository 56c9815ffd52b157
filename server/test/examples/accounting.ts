import { attachLedger } from '../accounting';

const range = { from: '2026-05-01', to: '2026-05-31' };

async function buildConnectedExample(owner, server) {
  await (await attachLedger(server)).connect(owner);
  return {};
}

export default {
  getAccountingAvailability: () => ({}),
  connectAccounting: buildConnectedExample,
  disconnectAccounting: buildConnectedExample,
  syncAccounting: buildConnectedExample,
  getAccountingExportSummary: () => ({ query: range }),
  getAccountingExport: () => ({ query: { ...range, report: 'invoices' } }),
};
