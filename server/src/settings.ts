import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A mistake in how the program was set up or started. Its message is all that the operator needs. */
export class SetupError extends Error {}

const ENCODED = ', with any # / or ? in the password percent-encoded';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .overwrite((address) => address.replace(/\/+$/, ''));

const addressBefore = (path: string): z.ZodURL =>
  webAddress.refine((address) => !address.endsWith(path), `must stop before ${path}`);

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const oneOf = <const Word extends string>(...words: Word[]): z.ZodType<Word> =>
  z.enum(words, `must be one of ${words.join(', ')}`);

/** The longest that a timer can wait is about 24 days. */
const milliseconds = wholeNumber(1, 2_000_000_000);

const jsonObject = z
  .string()
  .transform((text): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return text;
    }
  })
  .pipe(z.record(z.string(), z.json(), 'must be a JSON object'));

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const proxyList = z
  .string()
  .refine(
    (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
    'must list addresses, CIDR ranges or "loopback"',
  );

const signingKey = z
  .string()
  .overwrite((pem) => pem.replaceAll('\\n', '\n'))
  .refine((pem) => {
    try {
      return createPrivateKey(pem).asymmetricKeyType === 'ec';
    } catch {
      return false;
    }
  }, 'must be the text of the .p8 file');

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: `must be a postgres:// address${ENCODED}` })
    .optional(),
  DATA_DIR: z.string().default('.data'),
});

export const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.regex(/^[^/]*(\/\/[^/?#]+)?$/, 'must have no path').optional(),
  TRUST_PROXY: proxyList.optional(),
  WEB_DIR: z.string().optional(),
  LOG_LEVEL: oneOf('info', 'warn', 'error', 'silent').default('info'),

  ...databaseSettingsSchema.shape,

  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: `must be an smtp:// or smtps:// address${ENCODED}` })
    .optional(),
  MAIL_FROM: z.string().optional(),
  SIGN_INS_PER_IP_PER_HOUR: wholeNumber(1, 2_000_000_000).default(60),

  AI_BASE_URL: addressBefore('/chat/completions'),
  AI_API_KEY: z.string().optional(),
  AI_MODEL: z.string(),
  AI_LIMIT_FIELD: oneOf('max_completion_tokens', 'max_tokens').default('max_completion_tokens'),
  AI_JSON_SCHEMA: z.stringbool('must be true or false').default(true),
  AI_EXTRA_BODY: jsonObject.default({}),
  AI_DEADLINE_MS: milliseconds.default(25_000),
  AI_LONG_DEADLINE_MS: milliseconds.default(120_000),

  IMAGE_BASE_URL: addressBefore('/images/generations').optional(),
  IMAGE_API_KEY: z.string().optional(),
  IMAGE_MODEL: z.string().optional(),
  IMAGE_EXTRA_BODY: jsonObject.default({}),

  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: signingKey.optional(),
  APPLE_TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  APPLE_BASE_URL: webAddress.default('https://appleid.apple.com'),
});
export type Settings = z.infer<typeof settingsSchema>;
type SettingName = keyof Settings;

/** Setting any name of a group makes the whole group required. */
const GROUPS: SettingName[][] = [
  ['IMAGE_BASE_URL', 'IMAGE_MODEL'],
  ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY', 'APPLE_TOKEN_SECRET'],
];

/** `NAME=` in a .env file means that the setting is not set. */
export function withoutBlanks(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** Throws one error that names every missing or invalid setting, and shows no value. */
export function readSettings(environment: Environment, alsoRequired: SettingName[] = []): Settings {
  const given = withoutBlanks(environment);
  const begunGroups = GROUPS.filter((group) => group.some((name) => given[name]));
  const { data, error } = settingsSchema.safeParse(given);

  const problems = new Map<string, string>();
  for (const name of [...alsoRequired, ...begunGroups.flat()]) {
    if (!given[name]) problems.set(name, 'is missing');
  }
  for (const { path, message } of error?.issues ?? []) {
    const name = String(path[0]);
    problems.set(name, given[name] ? `is invalid: ${message}` : 'is missing');
  }
  if (data && problems.size === 0) return data;

  const lines = [...problems].map(([name, problem]) => `  ${name} ${problem}`);
  throw new SetupError(['Check these settings:', ...lines].join('\n'));
}
