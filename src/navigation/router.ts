import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';
import { linksTo, type StackParams } from './links';
import { TAB_GROUP, TAB_ROUTES, type Target } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** A tab is reached by closing whatever covers it, whichever way it is asked for. */
const goingBy =
  (action: (route: string, params?: object) => NavigationAction) =>
  (...[route, params]: Target): void =>
    navigationRef.dispatch(
      TAB_ROUTES.some((tab) => tab === route)
        ? CommonActions.navigate(TAB_GROUP, { screen: route, params }, { pop: true })
        : action(route, params),
    );

export const router = {
  /** Opens a screen over this one. */
  navigate: goingBy((route, params) => CommonActions.navigate(route, params)),
  /** Opens a screen in place of this one. */
  replace: goingBy(StackActions.replace),
  /** Goes back to a screen, or opens it in place of this one if it is not behind. */
  popTo: goingBy(StackActions.popTo),
  back: (): void => (navigationRef.canGoBack() ? navigationRef.goBack() : router.popTo('/')),
};

/** Where an address such as `/moves?income=abc` leads. One that names no screen leads Home. */
export function targetOf(address: string): Target {
  const state = linksTo(navigationRef.getRootState()?.routeNames ?? []).getStateFromPath(address);
  const route = state && findFocusedRoute(state);
  return route ? ([route.name, route.params] as Target) : ['/'];
}
