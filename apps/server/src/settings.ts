import { resolve } from 'node:path';
import * as z from 'zod';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};
const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be an address like ${example}` });
const origin = (example: string) =>
  address(/^https?$/, example).pipe(
    z
      .string()
      .refine((url) => new URL(url).pathname === '/', `must have no path, like ${example}`)
      .transform((url) => new URL(url).origin),
  );
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const S3_REQUIRED = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const environmentSchema = z
  .object({
    PORT: wholeNumber(1, 65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    CMS_DATA_DIR: z.string().default('./data'),
    CMS_PUBLIC_URL: origin('https://cms.example.com').optional(),
    CMS_RATE_LIMIT: wholeNumber(1, 1e12).default(6000),
    CMS_TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .refine(
        (list) => list.every((entry) => addressOrRange.safeParse(entry).success),
        'must be IP addresses or ranges, separated by commas',
      )
      .default([]),
    CMS_LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
      .default('info'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    SMTP_FROM: z.string().optional(),
    S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com').optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .check(({ value, issues }) => {
    if (!S3_REQUIRED.some((name) => value[name])) return;
    for (const name of S3_REQUIRED.filter((each) => !value[each])) {
      issues.push({ code: 'custom', input: undefined, path: [name], message: 'is needed with the other S3 settings' });
    }
  });

export type Environment = Record<string, string | undefined>;
export type Settings = ReturnType<typeof readSettings>;

/** Reads environment variables by a schema. Blank ones count as unset, and every bad one is named. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('\n'));
}

export function readSettings(environment: Environment) {
  const env = readEnvironment(environmentSchema, environment);
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = env;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.CMS_DATA_DIR),
    publicUrl: env.CMS_PUBLIC_URL ?? `http://127.0.0.1:${env.PORT}`,
    rateLimit: env.CMS_RATE_LIMIT,
    trustedProxies: env.CMS_TRUSTED_PROXIES,
    logLevel: env.CMS_LOG_LEVEL,
    databaseUrl: env.DATABASE_URL,
    smtp: env.SMTP_URL ? { url: env.SMTP_URL, from: env.SMTP_FROM } : undefined,
    s3:
      endpoint && bucket && accessKeyId && secretAccessKey
        ? { endpoint, bucket, accessKeyId, secretAccessKey, region: env.S3_REGION }
        : undefined,
    /** The origin of the app's development server, which only `npm run dev` sets. */
    devOrigin: undefined as string | undefined,
    /** For the subjects that read settings of their own. */
    environment,
  };
}
