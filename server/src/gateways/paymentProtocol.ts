import { createHmac, timingSafeEqual } from 'node:crypto';
import { documentTypes, paymentStatuses } from '@domain/billing/records';
import { gatewayMethods } from '@domain/payments/checkout';
import { payoutStatuses } from '@domain/payments/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, textSchema } from '../http/schemas';

// The messages of docs/payment-gateway.md.

const positiveCentsSchema = z.int().positive();
const referenceSchema = z.object({ type: z.enum(documentTypes), documentId: idSchema });

export const accountRequestSchema = z.object({ name: textSchema, returnUrl: z.url() });

export const checkoutRequestSchema = z.object({
  reference: referenceSchema,
  method: z.enum(gatewayMethods),
  cents: positiveCentsSchema,
  description: textSchema,
  receiptEmail: textSchema,
  returnUrl: z.url(),
  cancelUrl: z.url(),
});

export const refundRequestSchema = z.object({ cents: positiveCentsSchema, reason: textSchema });

const accountSchema = z.object({
  status: z.enum(['pending', 'ready']),
  bankLabel: textSchema,
  pendingReason: textSchema,
});

const paymentSchema = checkoutRequestSchema
  .pick({ reference: true, method: true, cents: true, receiptEmail: true })
  .extend({
    id: textSchema.min(1),
    status: z.enum(paymentStatuses),
    label: textSchema,
    createdAt: instantSchema,
    failure: z
      .object({
        kind: z.enum(['declined', 'returned']),
        reason: textSchema,
        occurredAt: instantSchema,
      })
      .nullable(),
    refunds: z.array(refundRequestSchema.extend({ id: idSchema, occurredAt: instantSchema })),
  })
  .refine(({ status, failure }) => (status === 'failed') === (failure !== null));

const payoutSchema = z.object({
  id: idSchema,
  status: z.enum(payoutStatuses),
  cents: positiveCentsSchema,
  feeCents: z.int().nonnegative(),
  arrivalDate: dateSchema,
  bankLabel: textSchema,
  failureReason: textSchema,
  paymentIds: z.array(textSchema),
});

const envelopeSchema = z.object({ accountId: idSchema, sequence: z.int32().positive() });

export const gatewayEventSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('account'), data: accountSchema }),
  envelopeSchema.extend({ type: z.literal('payment'), data: paymentSchema }),
  envelopeSchema.extend({ type: z.literal('payout'), data: payoutSchema }),
]);

export type AccountRequest = z.infer<typeof accountRequestSchema>;
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;
export type GatewayAccount = z.infer<typeof accountSchema>;
export type GatewayPayment = z.infer<typeof paymentSchema>;
export type GatewayPayout = z.infer<typeof payoutSchema>;
export type GatewayEvent = z.infer<typeof gatewayEventSchema>;

export const signatureHeader = 'Gateway-Signature';
const signatureToleranceSeconds = 300;

/** Returns the value of `signatureHeader` for `body`, sent at the Unix time `timestampSeconds`. */
export function signWebhook(
  secret: string,
  body: Buffer | string,
  timestampSeconds = Math.floor(Date.now() / 1000),
): string {
  const hmac = createHmac('sha256', secret).update(`${timestampSeconds}.`).update(body);
  return `t=${timestampSeconds},v1=${hmac.digest('hex')}`;
}

export function verifyWebhook(secret: string, body: Buffer, signature: string): boolean {
  const timestampSeconds = Number(/^t=(\d+),/.exec(signature)?.[1]);
  const isRecent = Math.abs(Date.now() / 1000 - timestampSeconds) <= signatureToleranceSeconds;
  const expected = Buffer.from(signWebhook(secret, body, timestampSeconds));
  const actual = Buffer.from(signature);
  return isRecent && actual.length === expected.length && timingSafeEqual(actual, expected);
}
