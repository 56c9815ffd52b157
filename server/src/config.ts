import { createPublicKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { StartupError } from './startupError';

/** Parses base64 text of DER bytes with `parseDer`, which throws on anything else. */
function createDerSchema<Parsed>(
  parseDer: (bytes: Buffer) => Parsed,
  message: string,
): z.ZodType<Parsed, string> {
  return z.string().transform((text, context) => {
    try {
      return parseDer(Buffer.from(text, 'base64'));
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

// fetch refuses both of these with an error that quotes the secret, which would then be logged.
const gatewayUrlSchema = z
  .url({ protocol: /^https?$/ })
  .refine(url => !/^\w+:\/\/[^/?#]*@/.test(url), 'Expected no user:password@ before the host');
const gatewayKeySchema = z.string().regex(/^[!-~]+$/, 'Expected printable ASCII without spaces');

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// address'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'Expected the output of: openssl rand -hex 32'),
  FILES_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  OPERATOR_EMAIL: z.email(),
  KANNEL_URL: gatewayUrlSchema.optional(),
  STORE_APP_ID: z.string().min(1).default('com.wellhead.app'),
  APP_STORE_ROOT_CERTIFICATE: createDerSchema(
    bytes => new X509Certificate(bytes),
    'Expected the output of: openssl base64 -A -in AppleRootCA-G3.cer',
  ).optional(),
  APP_STORE_ENVIRONMENT: z.enum(['Production', 'Sandbox']).default('Production'),
  GOOGLE_PLAY_PUBLIC_KEY: createDerSchema(
    bytes => createPublicKey({ key: bytes, format: 'der', type: 'spki' }),
    'Expected the base64 licensing key from the Play Console',
  ).optional(),
  PAYMENT_GATEWAY_URL: gatewayUrlSchema.optional(),
  PAYMENT_GATEWAY_KEY: gatewayKeySchema.optional(),
  PAYMENT_WEBHOOK_SECRET: z.string().min(16).optional(),
  ACCOUNTING_URL: gatewayUrlSchema.optional(),
  ACCOUNTING_KEY: gatewayKeySchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).max(3600).default(0),
  SHUTDOWN_TIMEOUT_SECONDS: z.coerce.number().positive().max(3600).default(20),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new StartupError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function isServedOverHttps(config: Config): boolean {
  return new URL(config.PUBLIC_URL).protocol === 'https:';
}
