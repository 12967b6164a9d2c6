import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';
import { packageRoot } from './packageRoot';

export type Env = Record<string, string | undefined>;

export interface Config {
  mode: 'local' | 'production';
  host: string;
  port: number;
  /** Where users reach the server, with no trailing slash. */
  publicUrl: string;
  dataDir: string;
  webDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** How long a request waits for the mail server. A slower mail is still sent. */
  mailWaitMs: number;
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Requests a minute from one address; 0 is no limit. */
  rateLimit: number;
  logLevel: string;
  /** Whether logs carry errors' own messages, which can quote users' data. */
  logErrorText: boolean;
  /** The raw settings, from which features read their own with `parseSettings`. */
  env: Env;
}

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  {
    error: 'expected addresses or ranges such as 10.0.0.0/8, "loopback" or "uniquelocal"',
  },
);

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  LOCAL_MODE: z.stringbool().default(false),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' }).optional(),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z.string().default(join(packageRoot, 'dist/web')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  MAIL_WAIT_MS: z.coerce.number().int().min(1).default(9000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  RATE_LIMIT: z.coerce.number().int().min(0).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  LOG_ERROR_TEXT: z.stringbool().default(false),
});

/** Reads settings, taking an empty one as unset. A refusal names the setting but never repeats its value. */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(`Check these settings.\n${problems.join('\n')}`);
}

export function httpAddress(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;
}

/** A server on loopback is still public when a proxy stands in front of it. */
function isReachedByOthers({ HOST, PUBLIC_URL, TRUST_PROXY }: z.output<typeof settingsSchema>): boolean {
  const { protocol, hostname } = new URL(PUBLIC_URL ?? 'http://localhost');
  const hosts = [HOST, hostname.replace(/^\[|\]$/g, '')];
  return (
    TRUST_PROXY.length > 0 || protocol === 'https:' || hosts.some((host) => !LOOPBACK_HOSTS.includes(host))
  );
}

export function loadConfig(env: Env): Config {
  const settings = parseSettings(settingsSchema, env);
  const isLocal = settings.NODE_ENV !== 'production' && (!isReachedByOthers(settings) || settings.LOCAL_MODE);
  const publicUrl = settings.PUBLIC_URL?.replace(/\/+$/, '') ?? httpAddress(settings.HOST, settings.PORT);
  return {
    mode: isLocal ? 'local' : 'production',
    host: settings.HOST,
    port: settings.PORT,
    publicUrl,
    dataDir: resolve(settings.DATA_DIR),
    webDir: resolve(settings.WEB_DIR),
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? `Teen Budget Planner <no-reply@${new URL(publicUrl).hostname}>`,
    mailWaitMs: settings.MAIL_WAIT_MS,
    trustedProxies: settings.TRUST_PROXY,
    rateLimit: settings.RATE_LIMIT ?? (isLocal ? 0 : 6000),
    logLevel: settings.LOG_LEVEL ?? (isLocal ? 'warn' : 'info'),
    logErrorText: settings.LOG_ERROR_TEXT,
    env,
  };
}
