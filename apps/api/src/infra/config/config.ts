import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const count = z.coerce.number().int().min(0);

const isProxy = (entry: string): boolean =>
  /^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.split('/')[0]!) > 0;

const proxies = z.string().refine(
  (text) =>
    /^\d+$/.test(text) ||
    text
      .trim()
      .split(/\s*,\s*/)
      .every(isProxy),
  'Give how many proxies are in front, or their addresses',
);

const settings = z.object({
  NODE_ENV: z.enum(['production', 'development', 'test']).optional(),
  PORT: count.max(65_535).default(3000),
  HOST: z.string().optional(),
  LAN: z.stringbool().default(false),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: count.min(2).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  APP_SECRET: z.string().min(32).optional(),
  TRUST_PROXY: proxies.optional(),
  REQUESTS_PER_MINUTE: count.min(1).default(3000),
  SUPPORT_PHONE: z.e164().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SMS_URL: z.url({ protocol: /^(s?smpp|https?)$/ }).optional(),
  SMS_FROM: z.string().max(16).default('Latchway'),
  BILLING: z.enum(['invoice']).optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
});

const NEEDED_IN_PRODUCTION = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'APP_SECRET',
  'SUPPORT_PHONE',
  'SMTP_URL',
  'MAIL_FROM',
  'SMS_URL',
  'BILLING',
] as const;

const SAMPLE_SUPPORT_PHONE = '+12025550123';

export class Config {
  readonly settings: z.infer<typeof settings>;
  readonly isProduction: boolean;
  /** Stand-ins (outbox page, sample data, local payments) exist only here. */
  readonly isLocal: boolean;
  /** Local, and unreachable from other machines. */
  readonly isLoopbackOnly: boolean;
  readonly supportPhone: string;
  readonly dataDir: string;
  private readonly environment: Environment;
  private listeningAt = '';

  constructor(environment: Environment) {
    this.environment = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    this.settings = this.read(settings);
    this.isProduction = this.settings.NODE_ENV === 'production';
    this.isLocal = !this.isProduction;
    this.isLoopbackOnly = this.isLocal && !this.settings.LAN;
    this.supportPhone = this.settings.SUPPORT_PHONE ?? SAMPLE_SUPPORT_PHONE;
    this.dataDir = resolve(this.settings.DATA_DIR);

    const missing = NEEDED_IN_PRODUCTION.filter((name) => !this.settings[name]);
    if (this.isProduction && missing.length > 0) {
      throw new Error(`Production needs these settings: ${missing.join(', ')}`);
    }
    // Local mode would add sample accounts to the real database, and let 123456 open any account.
    if (!this.settings.NODE_ENV && missing.length === 0) {
      throw new Error('These are production settings. Set NODE_ENV=production as well.');
    }
  }

  /** Where links in messages lead. No trailing slash. */
  get publicUrl(): string {
    return this.settings.PUBLIC_URL?.replace(/\/+$/, '') ?? this.listeningAt;
  }

  noteAddress(url: string): void {
    this.listeningAt = url;
  }

  /** Checks a module's own settings. Call it in a constructor, so a bad one stops the start. */
  read<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
    const result = schema.safeParse(this.environment);
    if (!result.success) throw new Error(`Check these settings:\n${z.prettifyError(result.error)}`);
    return result.data;
  }
}
