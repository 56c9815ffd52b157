import { z } from 'zod';
import { StartupError } from './startupError';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// address'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'Expected the output of: openssl rand -hex 32'),
  FILES_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  OPERATOR_EMAIL: z.email(),
  KANNEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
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
