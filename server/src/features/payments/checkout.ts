import { DomainError } from '@domain/errors';
import { parseCentsInput } from '@domain/numberInput';
import { gatewayMethods, validateCheckout } from '@domain/payments/checkout';
import { requireRecord } from '@domain/rule';
import { z } from 'zod';
import { idSchema, textSchema } from '../../http/schemas';
import { runRuleSteps } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { hashToken } from '../auth/secrets';
import { formatDocumentName } from '../documents/documentText';
import { callGateway } from './callGateway';
import { getDocumentUrl, type DocumentLink } from './documentLinks';
import { reconcileAccount } from './reconciliation';

export const checkoutFormSchema = z.object({
  /** New each time that the page is drawn. */
  formId: idSchema,
  method: z.enum(gatewayMethods),
  amount: textSchema,
  receiptEmail: textSchema.default(''),
});

type CheckoutForm = z.infer<typeof checkoutFormSchema>;

/** The gateway gives a payment the ID of its checkout. */
async function hasPayment(
  { database }: Services,
  companyId: string,
  checkoutId: string,
): Promise<boolean> {
  const payments = await loadRecords({ database, companyId }, 'payment', 'externalId', checkoutId);
  return payments.length > 0;
}

/**
 * Returns the address to send the customer to. The same form with the same values is the same
 * checkout, so a double submit charges once.
 */
export async function startCheckout(
  services: Services,
  link: DocumentLink,
  form: CheckoutForm,
): Promise<string> {
  const { companyId, type, documentId } = link;
  const checkoutId = hashToken(JSON.stringify([documentId, form]));
  const pageUrl = await getDocumentUrl(services, link);
  const returnUrl = `${pageUrl}?payment=${checkoutId}`;
  // A payment whose webhook is late or lost must count before more is asked for.
  await reconcileAccount(services, companyId);
  if (await hasPayment(services, companyId, checkoutId)) {
    return returnUrl;
  }
  const scope = { database: services.database, companyId };
  const document = await runRuleSteps(scope, requireRecord(type, documentId));
  const { method, receiptEmail } = form;
  const cents = parseCentsInput(form.amount) ?? NaN;
  await runRuleSteps(scope, validateCheckout(document, { cents, receiptEmail }));
  const description =
    type === 'quote' ? `Deposit for ${document.number}` : formatDocumentName(document);
  return callGateway(services, gateway =>
    gateway.openCheckout(companyId, checkoutId, {
      reference: { type, documentId },
      method,
      cents,
      description,
      receiptEmail,
      returnUrl,
      cancelUrl: pageUrl,
    }),
  );
}

/** Asks the gateway about a checkout that the customer has returned from before its webhook. */
export async function confirmCheckout(
  services: Services,
  companyId: string,
  checkoutId: string,
): Promise<void> {
  if (await hasPayment(services, companyId, checkoutId)) {
    return;
  }
  try {
    await reconcileAccount(services, companyId);
  } catch (error) {
    // During a gateway outage the page still opens, and says that the payment is being confirmed.
    if (!(error instanceof DomainError)) {
      throw error;
    }
  }
}
