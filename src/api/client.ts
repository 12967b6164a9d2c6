import type { AxiosError, AxiosRequestConfig, AxiosResponse } from 'axios';
import { Refused } from '@/core/basics/commands/command';
import { ACCOUNT_DELETED, TOKEN_UNKNOWN } from '@/core/features/auth/signOutReasons';
import { deviceTimeZone } from '@/src/platform/localTime';
import { deviceName } from './deviceName';
import { Offline } from './offline';

export { Offline, OFFLINE_MESSAGE } from './offline';

/** Why the server no longer takes a token. */
export type Ending = 'expired' | 'unknown' | 'deleted';

const ENDINGS: Record<string, Ending> = { [ACCOUNT_DELETED]: 'deleted', [TOKEN_UNKNOWN]: 'unknown' };

let signedIn: { token: string; onEnded(ending: Ending): void } | null = null;

export function authorize(session: typeof signedIn): void {
  signedIn = session;
}

async function request<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  const headers = {
    Authorization: signedIn && `Bearer ${signedIn.token}`,
    'X-Device-Name': deviceName,
    'X-Time-Zone': deviceTimeZone(),
    ...config.headers,
  };
  // Home opens from the device's own rows, so it does not wait for axios to load.
  const { http } = await import('./http');
  return http
    .request<Data>({ ...config, headers })
    .catch(({ response }: AxiosError<{ message?: string; field?: string; reason?: string } | undefined>) => {
      // An answer without our error body came from a proxy or a Wi-Fi sign-in page, and signs no one out.
      if (!response?.data?.message) throw new Offline();
      // A late answer to an earlier session says nothing about this one.
      if (response.status === 401 && headers.Authorization === `Bearer ${signedIn?.token}`)
        signedIn?.onEnded(ENDINGS[response.data.reason ?? ''] ?? 'expired');
      throw new Refused({ field: response.data.field ?? null, message: response.data.message });
    });
}

const withoutBody =
  (method: string) =>
  <Data>(url: string, config?: AxiosRequestConfig) =>
    request<Data>({ ...config, method, url });

const withBody =
  (method: string) =>
  <Data>(url: string, data: unknown = {}, config?: AxiosRequestConfig) =>
    request<Data>({ ...config, method, url, data });

/** Every failure is thrown as `Refused`, with the server's message and field when it gave them. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
};
