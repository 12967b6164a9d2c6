import type { ComponentType, ReactNode } from 'react';
import { Loading } from '@/components/ui/EmptyState';
import { later, type LaterName, type LaterProps } from '@/components/ui/later';
import { useIsLoaded } from '@/src/store/session';

export type RouteScreen<Params extends object> = (props: { route: { params?: Params } }) => ReactNode;

/** Gives a screen its route's params as props. A link to the same screen with other params starts it afresh. */
export function withParams<Params extends object>(Screen: ComponentType<Params>): RouteScreen<Params> {
  return function WithParams({ route }): ReactNode {
    const params = (route.params ?? {}) as Params;
    return useIsLoaded() && <Screen {...params} key={JSON.stringify(params)} />;
  };
}

/** A screen from `later.ts`. */
export function screen<Name extends LaterName>(name: Name): RouteScreen<LaterProps<Name>> {
  return withParams(later(name, <Loading />));
}
