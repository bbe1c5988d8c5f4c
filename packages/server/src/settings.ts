import { availableParallelism } from 'node:os';
import { z } from 'zod';

/** The address that `npm run dev`, `npm test` and the operator's commands use by default. */
export const LOCAL_DATABASE_URL = 'postgres://anouta:anouta@127.0.0.1:5432/anouta';

const MIN_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

/** An unescaped `/` or `#` in a password would turn the user name into the host name. */
const UNESCAPED_PASSWORD = /^\w+:\/\/[^@/?#]*:[^@?]*[/#][^@?]*@/;

function createConnectionUrlSchema(protocol: RegExp, protocolMessage: string): z.ZodString {
  return z
    .string()
    .regex(protocol, protocolMessage)
    .refine((url) => !UNESCAPED_PASSWORD.test(url), 'must have a percent-encoded password');
}

const environmentSchema = z
  .object({
    DATABASE_URL: createConnectionUrlSchema(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SMTP_URL: createConnectionUrlSchema(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL'),
    TOKEN_SECRET: z
      .string()
      .min(MIN_SECRET_LENGTH, `must be at least ${MIN_SECRET_LENGTH} characters`),
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: httpUrlSchema.optional(),
    TRUSTED_PROXIES: z
      .string()
      .refine(
        (text) => splitList(text).every(isProxyRange),
        'must list IP addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8',
      )
      .optional(),
    CORS_ORIGINS: z.string().optional(),
    MAIL_FROM: z.string().default('Anouta <no-reply@localhost>'),
    APPLE_BUNDLE_ID: z.string().default('app.anouta'),
    TEXT_MODEL_URL: httpUrlSchema.optional(),
    TEXT_MODEL: z.string().optional(),
    // One core stays free for the event loop and PostgreSQL.
    RECOGNITION_WORKERS: z.coerce
      .number('must be a number')
      .int()
      .min(1)
      .default(Math.max(1, availableParallelism() - 1)),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'))
      .default('info'),
  })
  .refine((values) => Boolean(values.TEXT_MODEL_URL) === Boolean(values.TEXT_MODEL), {
    path: ['TEXT_MODEL_URL'],
    error: 'and TEXT_MODEL must be set together',
  });

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  tokenSecret: string;
  port: number;
  host: string;
  publicUrl: string | undefined;
  trustedProxies: string[];
  corsOrigins: string[];
  mailFrom: string;
  appleBundleId: string;
  textModel: { url: string; name: string } | undefined;
  recognitionWorkerCount: number;
  logLevel: string;
}

export class SettingsError extends Error {}

/** Throws a SettingsError that names every missing or invalid variable. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}.`,
    );
    throw new SettingsError(problems.join('\n'));
  }
  const values = result.data;
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    tokenSecret: values.TOKEN_SECRET,
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL && removeTrailingSlash(values.PUBLIC_URL),
    trustedProxies: splitList(values.TRUSTED_PROXIES),
    corsOrigins: splitList(values.CORS_ORIGINS).map(removeTrailingSlash),
    mailFrom: values.MAIL_FROM,
    appleBundleId: values.APPLE_BUNDLE_ID,
    textModel:
      values.TEXT_MODEL_URL && values.TEXT_MODEL
        ? { url: values.TEXT_MODEL_URL, name: values.TEXT_MODEL }
        : undefined,
    recognitionWorkerCount: values.RECOGNITION_WORKERS,
    logLevel: values.LOG_LEVEL,
  };
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}

function splitList(text = ''): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

function removeTrailingSlash(url: string): string {
  return url.replace(/\/$/, '');
}

/** A /0 range would let every client choose its own address. */
function isProxyRange(range: string): boolean {
  return proxySchema.safeParse(range).success && !range.endsWith('/0');
}
