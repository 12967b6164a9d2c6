import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { TAB_GROUP, TAB_ROUTES } from './routes';

export type StackParams = { [TAB_GROUP]: NavigatorScreenParams<ParamListBase> };

export type Links = Required<Pick<LinkingOptions<StackParams>, 'config' | 'getStateFromPath'>>;

const byPath = (routes: readonly string[]): Record<string, string> =>
  Object.fromEntries(routes.map((route) => [route, route.slice(1)]));

/** A route's name is its path. A screen opened by a link has Home behind it. */
function configOf(stackRoutes: string[]): Links['config'] {
  return {
    initialRouteName: TAB_GROUP,
    screens: { ...byPath(stackRoutes), [TAB_GROUP]: { screens: byPath(TAB_ROUTES) } },
  };
}

const firstWordOf = (path: string): string | undefined => /^\/*([^/?]*)/.exec(path)?.[1];

export function linksTo(stackRoutes: string[]): Links {
  return {
    config: configOf(stackRoutes),
    // A pattern is compiled for each route in the config, so a start would wait for all of them.
    getStateFromPath(path) {
      const likely = stackRoutes.filter((route) => firstWordOf(route) === firstWordOf(path));
      return getStateFromPath(path, configOf(likely));
    },
  };
}
