import { DomainError, type ErrorCode } from '@domain/errors';
import { GatewayStatusError, type PaymentGateway } from '../../gateways/payments';
import type { Services } from '../../services';

/**
 * Runs `call`, and turns its failure into an error that a user can read: `refusalCode` for the
 * gateway's 409, and an outage for anything else. Never call it inside `runCompanyWrite`.
 */
export async function callGateway<Result>(
  { gateways, logger }: Services,
  call: (gateway: PaymentGateway) => Promise<Result>,
  refusalCode: ErrorCode = 'payments_not_available',
): Promise<Result> {
  if (!gateways.payments) {
    throw new DomainError('payments_not_available');
  }
  try {
    return await call(gateways.payments);
  } catch (error) {
    if (error instanceof GatewayStatusError && error.status === 409) {
      throw new DomainError(refusalCode);
    }
    logger.warn({ reason: String(error) }, 'Payment gateway call failed');
    throw new DomainError('payment_gateway_failed');
  }
}
