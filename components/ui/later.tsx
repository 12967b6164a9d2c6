import { type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';
import { afterFrame } from '@/src/platform/afterFrame';
import { type Later as Parts, loadLater } from '@/src/platform/loadLater';

export type LaterName = Extract<keyof Parts, Capitalize<string>>;

export type LaterProps<Name extends LaterName> =
  Parameters<Parts[Name]> extends [infer Props] ? Props & object : object;

const useLoaded = create<{ parts: Parts | null }>(() => ({ parts: null }));
let isAsked = false;

const load = (): void => void loadLater().then((parts) => useLoaded.setState({ parts }));

/** Something from `later.ts`, or undefined until that has loaded. The first use loads it. */
function useLater<Name extends LaterName>(name: Name): Parts[Name] | undefined {
  useEffect(() => {
    if (!isAsked) afterFrame(load);
    isAsked = true;
  }, []);
  return useLoaded(({ parts }) => parts?.[name]);
}

/**
 * A component from `later.ts`, so that Home opens without its code.
 * React's own `lazy` would hold it back for 300 ms even when the code is at hand.
 */
export function later<Name extends LaterName>(
  name: Name,
  meanwhile: ReactNode = null,
): ComponentType<LaterProps<Name>> {
  return function Later(props): ReactNode {
    const Loaded = useLater(name) as ComponentType<LaterProps<Name>> | undefined;
    return Loaded ? <Loaded {...props} /> : meanwhile;
  };
}
