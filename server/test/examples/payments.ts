import { randomUUID } from 'node:crypto';
import { createPayout } from '../../dev/paymentSandbox/account';
import { attachSandbox, createIssuedInvoice, listPayments } from '../payments';

async function preparePayout(owner, server) {
  const sandbox = await attachSandbox(server);
  await sandbox.connect(owner);
  await sandbox.charge(owner, await createIssuedInvoice(owner));
  const payout = await sandbox.changeAccount(owner, account => createPayout(account, '2026-05-12'));
  await sandbox.reconcile(owner);
  return payout;
}

async function buildEmptyExample(owner, server) {
  await preparePayout(owner, server);
  return {};
}

export default {
  listPayouts: buildEmptyExample,
  getPayout: async (owner, server) => ({ params: { id: (await preparePayout(owner, server)).id } }),
  refreshPaymentAccount: buildEmptyExample,
  startPaymentOnboarding: buildEmptyExample,
  async refundGatewayPayment(owner, server) {
    await preparePayout(owner, server);
    const [payment] = await listPayments(owner);
    const body = { refundId: randomUUID(), cents: 100, reason: 'Part returned' };
    return { params: { id: payment.id }, body };
  },
};
