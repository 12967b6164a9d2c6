import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { APP_RETURN_URL } from '@/core/features/bank/returnUrl';
import { refuse } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { apiUrl } from '@/src/api/apiUrl';
import { api } from '@/src/api/client';
import { deviceTimeZone } from '@/src/platform/localTime';
import { syncNow } from '@/src/store/budget';
import { finishLinking, setLinking } from './syncBank';

/** Opens the bank's own page, to link it or to reconnect `accountId`. Throws `Refused`. */
export async function linkBank(accountId?: Id): ReturnType<typeof finishLinking> {
  const { data } = await api.post<{ url: string }>('/api/bank/link', {
    timeZone: deviceTimeZone(),
    returnTo: Platform.OS === 'web' ? 'web' : 'app',
    accountId,
  });
  const url = data.url.startsWith('/') ? apiUrl + data.url : data.url;
  void setLinking(true);
  await openAuthSessionAsync(url, APP_RETURN_URL).catch(() =>
    refuse(null, 'Your bank’s page didn’t open. If your browser blocks pop-ups, allow them and try again.'),
  );
  // However the page was closed, only the bank knows what was shared.
  return finishLinking();
}

export async function unlinkBank(accountId: Id): Promise<void> {
  await api.post('/api/bank/unlink', { accountId });
  await syncNow();
}
