import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { TAB_GROUP, TAB_ROUTES } from './routes';

export type StackParams = { [TAB_GROUP]: NavigatorScreenParams<ParamListBase> };

export type LinkConfig = LinkingOptions<StackParams>['config'];

const byPath = (routes: readonly string[]): Record<string, string> =>
  Object.fromEntries(routes.map((route) => [route, route.slice(1)]));

/** A route's name is its path. A screen opened by a link has Home behind it. */
export function linkConfig(stackRoutes: string[]): LinkConfig {
  return {
    initialRouteName: TAB_GROUP,
    screens: { ...byPath(stackRoutes), [TAB_GROUP]: { screens: byPath(TAB_ROUTES) } },
  };
}
