import { create, isAxiosError } from 'axios';
import { Refused } from '@/core/commands/command';
import { apiUrl } from './apiUrl';

export const OFFLINE_MESSAGE = 'Offline — try again';

/** The server could not be reached, or took too long. */
export class Offline extends Refused {
  constructor() {
    super({ field: null, message: OFFLINE_MESSAGE });
  }
}

let signedIn: { token: string; onExpired(): void } | null = null;

export function authorize(session: typeof signedIn): void {
  signedIn = session;
}

/** Every failure is thrown as `Refused`, with the server's message and field when it gave them. */
export const api = create({ baseURL: apiUrl, timeout: 15_000 });

api.interceptors.request.use(
  (request) => {
    if (signedIn) request.headers.setAuthorization(`Bearer ${signedIn.token}`, false);
    return request;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(null, (error: unknown) => {
  if (!isAxiosError<{ message?: string; field?: string } | undefined>(error)) throw error;
  const { response, config } = error;
  // An answer without our error body came from a proxy or a Wi-Fi sign-in page, and signs no one out.
  if (!response?.data?.message) throw new Offline();
  // A late answer to an earlier session says nothing about this one.
  if (response.status === 401 && config?.headers.Authorization === `Bearer ${signedIn?.token}`)
    signedIn?.onExpired();
  throw new Refused({ field: response.data.field ?? null, message: response.data.message });
});
