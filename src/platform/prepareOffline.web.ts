const RETRY_MS = 2_000;

/** The build joins all the code that Home does not need into this script. Development has none. */
const secondScript = document.querySelector<HTMLMetaElement>('meta[name="second-script"]')?.content;

let loading: Promise<void> | undefined;

function loadSecondScript(src: string): Promise<void> {
  return (loading ??= new Promise(function attempt(resolve) {
    const script = Object.assign(document.createElement('script'), { src });
    script.onload = () => resolve();
    script.onerror = () => {
      script.remove();
      setTimeout(attempt, RETRY_MS, resolve);
    };
    document.head.append(script);
  }));
}

// Metro calls this for every `import()`.
if (secondScript) Object.assign(globalThis, { __loadBundleAsync: () => loadSecondScript(secondScript) });

/** Fetches the rest of the app, so that every screen opens with no network, also after a restart. */
export function prepareOffline(): void {
  if (!secondScript) return;
  // Browsers allow a service worker on localhost and over https only.
  void loadSecondScript(secondScript)
    .then(() => navigator.serviceWorker.register('/service-worker.js'))
    .catch(() => undefined);
}
