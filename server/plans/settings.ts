import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { type Env, parseSettings } from '../config';

export const APP_ID = 'app.teenbudgetplanner';

/** A setting that names a file. What the file holds is never repeated in a refusal. */
function fileWith<Value>(what: string, read: (bytes: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`expected the path of ${what}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const NEEDED_FOR_APP_STORE = [
  'APP_STORE_APP_ID',
  'APP_STORE_PURCHASE_KEY',
  'APP_STORE_KEY_ID',
  'APP_STORE_ISSUER_ID',
] as const;

const settingsSchema = z
  .object({
    APP_STORE_ROOT_CERT: fileWith('a certificate', (bytes) => new X509Certificate(bytes)).optional(),
    APP_STORE_BUNDLE_ID: z.string().default(APP_ID),
    APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
    APP_STORE_SANDBOX: z.stringbool().default(false),
    APP_STORE_PURCHASE_KEY: fileWith('an In-App Purchase key', (bytes) => createPrivateKey(bytes)).optional(),
    APP_STORE_KEY_ID: z.string().optional(),
    APP_STORE_ISSUER_ID: z.string().optional(),
    PLAY_SERVICE_ACCOUNT: fileWith('a service account’s JSON key', (bytes) =>
      serviceAccountSchema.parse(JSON.parse(bytes.toString())),
    ).optional(),
    PLAY_PACKAGE_NAME: z.string().default(APP_ID),
    PLAY_TEST_PURCHASES: z.stringbool().default(false),
    PLAY_PUSH_ACCOUNT: z.email().optional(),
    PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
    PLAY_PUSH_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  })
  .superRefine((settings, context) => {
    const message = 'needed with APP_STORE_ROOT_CERT, to verify notifications and to find lost ones';
    for (const name of NEEDED_FOR_APP_STORE)
      if (settings.APP_STORE_ROOT_CERT && !settings[name])
        context.addIssue({ code: 'custom', path: [name], message });
  })
  .refine((settings) => !settings.PLAY_SERVICE_ACCOUNT || settings.PLAY_PUSH_ACCOUNT, {
    path: ['PLAY_PUSH_ACCOUNT'],
    message: 'needed with PLAY_SERVICE_ACCOUNT, or renewals and refunds would go unheard',
  });

export type PlanSettings = z.output<typeof settingsSchema>;
export type ServiceAccount = z.output<typeof serviceAccountSchema>;

export const planSettings = (env: Env): PlanSettings => parseSettings(settingsSchema, env);
