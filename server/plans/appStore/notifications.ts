import type { Environment } from '@apple/app-store-server-library';
import type { FastifyBaseLogger } from 'fastify';
import { HttpError } from '../../http/errors';
import type { Services } from '../../services';
import { checkHourly } from '../checkHourly';
import { withdrawConsent } from '../consent';
import { recordNews } from '../recordNews';
import type { PlanSettings } from '../settings';
import { readNotification } from './receipts';
import { appleLibrary, type Issuer } from './signedData';

/** Apple keeps notifications for 180 days, and those of the sandbox for 30. */
const HISTORIES = {
  Production: { job: 'check-app-store', reachDays: 179 },
  Sandbox: { job: 'check-app-store-sandbox', reachDays: 29 },
};

/** Hearing one again changes nothing. */
export async function hearNotification(services: Services, issuers: Issuer[], signed: string): Promise<void> {
  const { news, withdrawn } = await readNotification(issuers, signed);
  if (news) await recordNews(services, news);
  if (withdrawn) await withdrawConsent(services, withdrawn.download, withdrawn.at);
}

async function* history(settings: PlanSettings, environment: string, from: Date, to: Date) {
  const { AppStoreServerAPIClient } = await appleLibrary();
  const client = new AppStoreServerAPIClient(
    settings.APP_STORE_PURCHASE_KEY!.export({ type: 'pkcs8', format: 'pem' }).toString(),
    settings.APP_STORE_KEY_ID!,
    settings.APP_STORE_ISSUER_ID!,
    settings.APP_STORE_BUNDLE_ID,
    environment as Environment,
  );
  // Not only those that failed: one that was delivered may have been lost since, with a database.
  const span = { startDate: from.getTime(), endDate: to.getTime() };
  let token: string | null = null;
  do {
    const page = await client.getNotificationHistory(token, span);
    yield* (page.notificationHistory ?? []).flatMap(({ signedPayload }) => signedPayload ?? []);
    token = (page.hasMore && page.paginationToken) || null;
  } while (token);
}

/** Hears every notification a second time, from Apple's own record of them. */
export function checkNotifications(
  services: Services,
  settings: PlanSettings,
  issuer: Issuer,
  log: FastifyBaseLogger,
): void {
  for (const environment of issuer.environments) {
    const { job, reachDays } = HISTORIES[environment];
    checkHourly(services, job, reachDays, async (from, to) => {
      for await (const signed of history(settings, environment, from, to)) {
        await hearNotification(services, [issuer], signed).catch((err: unknown) => {
          // One that can never be accepted must not hold up the rest.
          if (!(err instanceof HttpError) || err.status !== 400) throw err;
          log.warn({ err, job }, 'notification refused');
        });
      }
    });
  }
}
