import { z } from 'zod';

const MISSING_MESSAGE = 'is missing';

const settingsSchema = z.object({
  DATABASE_URL: z.string().optional(),
  SMTP_URL: z
    .string({ error: MISSING_MESSAGE })
    .pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
  PHOTO_DIRECTORY: z.string({ error: MISSING_MESSAGE }),
  MAIL_FROM: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65535).default(8787),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid setting. An empty value is missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(values);
  const problems =
    result.error?.issues.map(({ path, message }) => `${path.join()} ${message}`) ?? [];
  if (!values.DATABASE_URL && !values.PGHOST && !values.PGDATABASE) {
    problems.unshift(`DATABASE_URL (or PGHOST and the other PG* variables) ${MISSING_MESSAGE}`);
  }
  if (!result.success || problems.length > 0) throw new Error(problems.join('; '));
  return result.data;
}

/** Most SMTP servers accept their login address as the sender. */
export function getMailSender({ MAIL_FROM, SMTP_URL }: Settings): string {
  if (MAIL_FROM) return MAIL_FROM;
  const login = decodeURIComponent(new URL(SMTP_URL).username);
  return `Posybook <${login.includes('@') ? login : 'no-reply@localhost'}>`;
}
