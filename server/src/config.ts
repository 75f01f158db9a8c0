import { z } from 'zod';
import { StartupError } from './errors.js';
import { UPLOAD_TIMEOUT_MS } from './limits.js';

export interface Config {
  databaseUrl: string;
  port: number;
  rateLimitPerMinute: number;
  /** Express's `trust proxy` setting: a count of proxies, or their addresses and subnets. */
  trustProxy: number | string[];
  uploadTimeoutMs: number;
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.int().min(minimum, message).max(maximum, message));
}

const proxyCountSchema = createIntegerSchema(0, 10);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])));

// The messages never quote a value, because DATABASE_URL holds a password.
const environmentSchema = z.object({
  DATABASE_URL: z
    .string(
      'is not set: set it to a PostgreSQL address such as postgres://USER:PASSWORD@localhost:5432/kinpulse',
    )
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(30),
  // Express also accepts `true`, which would let any client choose its own address through X-Forwarded-For.
  TRUST_PROXY: z
    .union(
      [proxyCountSchema, proxyListSchema],
      'must be a proxy count or a comma-separated list of addresses and subnets',
    )
    .default(0),
});

/** Validates the environment. A blank variable counts as unset. Throws `StartupError` naming each invalid one. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new StartupError(problems.join('; '));
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    port: result.data.PORT,
    rateLimitPerMinute: result.data.RATE_LIMIT_PER_MINUTE,
    trustProxy: result.data.TRUST_PROXY,
    uploadTimeoutMs: UPLOAD_TIMEOUT_MS,
  };
}
