import { z } from 'zod';
import { DEFAULT_LIMITS, type Limits } from './limits';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}` });

const BAD_LIMITS = `must look like sends=200,uploads=200 and use these names: ${Object.keys(DEFAULT_LIMITS).join(' ')}`;
const LimitOverrides = z
  .string()
  .regex(/^\s*\w+\s*=\s*[1-9]\d*\s*(,\s*\w+\s*=\s*[1-9]\d*\s*)*$/, BAD_LIMITS)
  .transform((list) =>
    [...list.matchAll(/(\w+)\s*=\s*(\d+)/g)].map(
      ([, name = '', value]) => [name, Number(value)] as const,
    ),
  )
  .refine((pairs) => pairs.every(([name]) => Object.hasOwn(DEFAULT_LIMITS, name)), BAD_LIMITS)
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

const BAD_PORT = 'must be a number from 0 to 65535';
const Basics = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/farhail'),
  SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must be an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(BAD_PORT)
    .int(BAD_PORT)
    .min(0, BAD_PORT)
    .max(65_535, BAD_PORT)
    .default(4000),
  MEDIA_DIR: z.string().default('.data/media'),
  TRUST_PROXY: TrustedProxies.default('loopback'),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379').optional(),
  LIMITS: LimitOverrides.optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

const WithS3 = Basics.extend({
  S3_ENDPOINT: address(/^https?$/, 'https://host:9000'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
  S3_REGION: z.string().optional(),
});

export type Settings = z.infer<typeof Basics> | z.infer<typeof WithS3>;

/** Throws one line that names every setting that is missing or wrong. An empty value counts as none. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.keys(WithS3.shape).flatMap((name) =>
      env[name]?.trim() ? [[name, env[name].trim()]] : [],
    ),
  );
  const usesS3 = Object.keys(given).some((name) => name.startsWith('S3_'));
  const result = (usesS3 ? WithS3 : Basics).safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}`;
  });
  throw new Error(`Check these settings: ${[...new Set(faults)].join('; ')}.`);
}
