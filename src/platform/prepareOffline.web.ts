/** Has the browser keep the whole app, so that every screen opens with no network, also after a restart. */
export function prepareOffline(): void {
  // Development has no service worker, and browsers offer one on localhost and over https only.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
