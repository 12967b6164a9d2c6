import { and, eq, lte, ne } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { signOutDevices } from '../auth/sessions';
import { unlinkAllBanks } from '../bank/unlink';
import { sessions } from '../db/schema/accounts';
import { profiles } from '../db/schema/budget';
import { storeDownloads } from '../db/schema/plans';
import type { Services } from '../services';
import type { Download } from './appStore/receipts';
import { keyOf } from './recordNews';

const downloadKey = ({ environment, id }: Download): string =>
  keyOf('app_store', `download:${environment}:${id}`);

/** A parent who signs in on their child's phone is not the one whose consent it is. */
export async function noteDownload({ db, now }: Services, userId: Id, download: Download): Promise<void> {
  if (await db.$count(profiles, and(eq(profiles.userId, userId), eq(profiles.role, 'parent')))) return;
  const user = { userId, since: now().toISOString() };
  await db
    .insert(storeDownloads)
    .values({ key: downloadKey(download), ...user })
    .onConflictDoUpdate({
      target: storeDownloads.key,
      set: user,
      setWhere: ne(storeDownloads.userId, userId),
    });
}

/**
 * Stops gathering anything about the child: their bank is unlinked and every device is signed out. Their rows are
 * kept, since consent can be given again. A repeat that arrives after they are back changes nothing.
 */
export async function withdrawConsent(services: Services, download: Download, at: Date): Promise<void> {
  const { db } = services;
  const isThis = and(
    eq(storeDownloads.key, downloadKey(download)),
    lte(storeDownloads.since, at.toISOString()),
  );
  const [known] = await db.select().from(storeDownloads).where(isThis);
  if (!known) return;
  await signOutDevices(services, eq(sessions.userId, known.userId));
  await unlinkAllBanks(services, known.userId);
  await db.delete(storeDownloads).where(isThis);
}
