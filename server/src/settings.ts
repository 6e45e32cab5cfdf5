import { z } from 'zod';
import { DEFAULT_LIMITS, type Limits } from './limits';

const createUrlSchema = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}` });

const INVALID_LIMITS_MESSAGE = `must look like sends=200,uploads=200 and use these names: ${Object.keys(DEFAULT_LIMITS).join(' ')}`;
const LimitOverrides = z
  .string()
  .regex(/^\s*\w+\s*=\s*[1-9]\d*\s*(,\s*\w+\s*=\s*[1-9]\d*\s*)*$/, INVALID_LIMITS_MESSAGE)
  .transform((list) =>
    [...list.matchAll(/(\w+)\s*=\s*(\d+)/g)].map(
      ([, name = '', value]) => [name, Number(value)] as const,
    ),
  )
  .refine(
    (pairs) => pairs.every(([name]) => Object.hasOwn(DEFAULT_LIMITS, name)),
    INVALID_LIMITS_MESSAGE,
  )
  .transform((pairs): Partial<Limits> => Object.fromEntries(pairs));

const Proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const isCount = (value: string) => /^\d+$/.test(value);
const TrustedProxies = z
  .string()
  .refine(
    (value) =>
      isCount(value) || value.split(',').every((proxy) => Proxy.safeParse(proxy.trim()).success),
    'must be the number of proxies in front of the server, or their addresses',
  )
  .transform((value) => (isCount(value) ? Number(value) : value));

const INVALID_PORT_MESSAGE = 'must be a number from 0 to 65535';
const BaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/farhail'),
  SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must be an email address'),
  SUPPORT_EMAIL: z.string().includes('@', 'must be an email address').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(INVALID_PORT_MESSAGE)
    .int(INVALID_PORT_MESSAGE)
    .min(0, INVALID_PORT_MESSAGE)
    .max(65_535, INVALID_PORT_MESSAGE)
    .default(4000),
  MEDIA_DIR: z.string().default('.data/media'),
  TRUST_PROXY: TrustedProxies.default('loopback'),
  REDIS_URL: createUrlSchema(/^rediss?$/, 'redis://host:6379').optional(),
  LIMITS: LimitOverrides.optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

const SettingsWithS3 = BaseSettings.extend({
  S3_ENDPOINT: createUrlSchema(/^https?$/, 'https://host:9000'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
  S3_REGION: z.string().optional(),
});

export type Settings = z.infer<typeof BaseSettings> | z.infer<typeof SettingsWithS3>;

/** Returns the bare address: either setting may have the form `Name <address>`. */
export function getSupportEmail({ SUPPORT_EMAIL, MAIL_FROM }: Settings): string {
  const mailbox = SUPPORT_EMAIL ?? MAIL_FROM;
  return /<\s*([^<>\s]+)\s*>$/.exec(mailbox)?.[1] ?? mailbox;
}

/** Throws one line that names every setting that is missing or wrong. An empty value counts as none. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const definedValues = Object.fromEntries(
    Object.keys(SettingsWithS3.shape).flatMap((name) =>
      env[name]?.trim() ? [[name, env[name].trim()]] : [],
    ),
  );
  const usesS3 = Object.keys(definedValues).some((name) => name.startsWith('S3_'));
  const result = (usesS3 ? SettingsWithS3 : BaseSettings).safeParse(definedValues);
  if (result.success) return result.data;
  const errorMessages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in definedValues ? message : 'is not set'}`;
  });
  throw new Error(`Check these settings: ${[...new Set(errorMessages)].join('; ')}.`);
}
