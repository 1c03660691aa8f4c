import {z} from 'zod';

const count = (usual: number): z.ZodType<number> => z.coerce.number().int().min(1).default(usual);

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const issuer = z
  .url({protocol: /^https?$/, abort: true})
  .refine(
    address => address.startsWith('https:') || LOOPBACK.includes(new URL(address).hostname),
    'must start with https://',
  );

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535).default(8080),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .transform(address => address.replace(/\/+$/, ''))
    .optional(),
  TRUST_PROXY: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  SIGN_INS_PER_ADDRESS: count(2000),
  WRONG_PASSWORDS: count(10),
  ACCOUNT_RECORD_LIMIT: count(1_000_000),
  SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_ISSUER: issuer.optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_ISSUER: issuer.optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
});

export type Settings = z.output<typeof settingsSchema>;

/** A feature is set up with all of its settings or with none. */
const SET_TOGETHER: (keyof Settings)[][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['GOOGLE_ISSUER', 'GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_ISSUER', 'APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE'],
];

/** Names a wrong setting, but never its value, which may be a secret. */
export const readSettings = (env: NodeJS.ProcessEnv): Settings => {
  const {data: settings, error} = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error) {
    const {path, message} = error.issues[0]!;
    throw new Error(`The setting ${path.join('')} is wrong: ${message}`);
  }
  for (const names of SET_TOGETHER) {
    const missing = names.filter(name => settings[name] === undefined);
    const given = names.find(name => settings[name] !== undefined);
    if (given && missing.length > 0) {
      throw new Error(`${given} is set, so set ${missing.join(', ')} too.`);
    }
  }
  return settings;
};
