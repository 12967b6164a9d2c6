import { type ComponentType, type ReactNode, useSyncExternalStore } from 'react';

const RETRY_MS = 2_000;

/**
 * A component whose code loads when it is first shown, so that Home opens without it.
 * React's own `lazy` would hold it back for 300 ms even when the code is at hand.
 */
export function later<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = null,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;

  function subscribe(onLoad: () => void): () => void {
    let retry: ReturnType<typeof setTimeout> | undefined;
    const attempt = (): void =>
      void load().then(
        (module) => {
          loaded = module.default;
          onLoad();
        },
        // A browser can lose its connection before it has kept the whole app.
        () => (retry = setTimeout(attempt, RETRY_MS)),
      );
    attempt();
    return () => clearTimeout(retry);
  }

  return function Later(props: Props): ReactNode {
    const Loaded = useSyncExternalStore(subscribe, () => loaded);
    return Loaded ? <Loaded {...props} /> : meanwhile;
  };
}
