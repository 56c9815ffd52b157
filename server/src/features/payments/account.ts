import { findBillingSettings } from '@domain/billing/settingsRules';
import { requireRecord } from '@domain/rule';
import { runRuleSteps } from '../../records/companyWrite';
import type { Services } from '../../services';
import { findAccountRow, insertAccountRow } from './accountRow';
import { callGateway } from './callGateway';
import { reconcileAccount } from './reconciliation';
import type { PaymentAccount } from './schemas';

export async function refreshAccount(
  services: Services,
  companyId: string,
): Promise<PaymentAccount> {
  const { database, gateways } = services;
  if (!gateways.payments) {
    return { status: 'not_available', bankLabel: '', pendingReason: '' };
  }
  await reconcileAccount(services, companyId);
  const settings = await runRuleSteps({ database, companyId }, findBillingSettings(companyId));
  const row = await findAccountRow(database, companyId);
  return {
    status: settings.paymentStatus,
    bankLabel: row?.bankLabel ?? '',
    pendingReason: row?.pendingReason ?? '',
  };
}

/** Returns the address of the gateway's page on which the owner enters or changes bank details. */
export async function startOnboarding(services: Services, companyId: string): Promise<string> {
  const { config, database } = services;
  const { name } = await runRuleSteps({ database, companyId }, requireRecord('company', companyId));
  const returnUrl = new URL('/pay/setup-done', config.PUBLIC_URL).href;
  const url = await callGateway(services, gateway =>
    gateway.openAccount(companyId, { name, returnUrl }),
  );
  await insertAccountRow(database, companyId);
  await reconcileAccount(services, companyId);
  return url;
}
