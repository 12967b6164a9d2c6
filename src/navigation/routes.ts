/** Each route's path, and the params that its screen takes. `app/_routes.ts` fills it in. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RouteParams {}

export type Route = keyof RouteParams;

/** A route that opens without params. */
export type PlainRoute = { [Path in Route]: object extends RouteParams[Path] ? Path : never }[Route];

export type Target =
  [route: PlainRoute] | { [Path in Route]: [route: Path, params: RouteParams[Path]] }[Route];

/** The stack's first screen, which holds the five tabs. */
export const TAB_GROUP = '(tabs)';

export const TAB_ROUTES = ['/', '/activity', '/goals', '/tabs', '/more'] as const;

export type TabRoute = (typeof TAB_ROUTES)[number];
