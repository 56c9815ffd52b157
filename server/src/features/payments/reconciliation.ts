import { DomainError } from '@domain/errors';
import type { GatewayEvent } from '../../gateways/paymentProtocol';
import type { Services } from '../../services';
import { findAccountRow } from './accountRow';
import { callGateway } from './callGateway';
import { applyGatewayEvent } from './events';

/** Returns false for an event that cannot apply yet, such as one whose invoice a restore lost. */
async function tryApplyEvent(services: Services, event: GatewayEvent): Promise<boolean> {
  try {
    await applyGatewayEvent(services.database, event);
    return true;
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    const { accountId, sequence } = event;
    services.logger.error({ accountId, sequence, code: error.code }, 'Payment event not applied');
    return false;
  }
}

/**
 * Applies the gateway's events since the last reconciliation, which recovers lost webhooks.
 * The cursor stops before an event that cannot apply, so the next run tries it again.
 */
export async function reconcileAccount(services: Services, companyId: string): Promise<void> {
  const account = await findAccountRow(services.database, companyId);
  if (!account) {
    return;
  }
  let { reconciledSequence } = account;
  let readSequence = reconciledSequence;
  let hasMore = true;
  while (hasMore) {
    const page = await callGateway(services, gateway =>
      gateway.listEvents(companyId, readSequence),
    );
    for (const event of page.events) {
      const isApplied = await tryApplyEvent(services, event);
      if (isApplied && reconciledSequence === readSequence) {
        reconciledSequence = event.sequence;
      }
      readSequence = event.sequence;
    }
    hasMore = page.hasMore && page.events.length > 0;
  }
  await services.database
    .updateTable('paymentAccounts')
    .set({ reconciledSequence })
    .where('companyId', '=', companyId)
    .where('reconciledSequence', '<', reconciledSequence)
    .execute();
}
