import { type RouteScreen, screen, withParams } from '@/components/shell/screen';
import type { TabRoute } from '@/src/navigation/routes';
import Home from './(tabs)/index';

export const TABS = {
  '/': withParams(Home),
  '/activity': screen(() => import('./(tabs)/activity')),
  '/goals': screen(() => import('./(tabs)/goals')),
  '/tabs': screen(() => import('./(tabs)/tabs')),
  '/more': screen(() => import('./(tabs)/more')),
} satisfies Record<TabRoute, unknown>;

/** Every other screen, by its path. Its props are the route's params, which are text. */
export const SCREENS = {
  '/achievements': screen(() => import('./achievements')),
  '/add-expense': screen(() => import('./add-expense')),
  '/bank': screen(() => import('./bank')),
  '/bill': screen(() => import('./bill')),
  '/bill-form': screen(() => import('./bill-form')),
  '/bills': screen(() => import('./bills')),
  '/bucket/:name': screen(() => import('./bucket/[name]')),
  '/change-email': screen(() => import('./change-email')),
  '/delete-account': screen(() => import('./delete-account')),
  '/devices': screen(() => import('./devices')),
  '/expense/:id': screen(() => import('./expense/[id]')),
  '/family': screen(() => import('./family')),
  '/goal': screen(() => import('./goal')),
  '/goal-entry': screen(() => import('./goal-entry')),
  '/goal-form': screen(() => import('./goal-form')),
  '/goal-purchase': screen(() => import('./goal-purchase')),
  '/income/:id': screen(() => import('./income/[id]')),
  '/log-income': screen(() => import('./log-income')),
  '/moves': screen(() => import('./moves')),
  '/next-payday': screen(() => import('./next-payday')),
  '/pay-schedule': screen(() => import('./pay-schedule')),
  '/pay-back': screen(() => import('./pay-back')),
  '/paywall': screen(() => import('./paywall')),
  '/person': screen(() => import('./person')),
  '/person-form': screen(() => import('./person-form')),
  '/plan': screen(() => import('./plan')),
  '/privacy': screen(() => import('./privacy')),
  '/profile': screen(() => import('./profile')),
  '/projections': screen(() => import('./projections')),
  '/repayment': screen(() => import('./repayment')),
  '/roommate-bill': screen(() => import('./roommate-bill')),
  '/roth': screen(() => import('./roth')),
  '/roth-contribution': screen(() => import('./roth-contribution')),
  '/roth-income': screen(() => import('./roth-income')),
  '/settings': screen(() => import('./settings')),
  '/spending': screen(() => import('./spending')),
  '/spending-entries': screen(() => import('./spending-entries')),
  '/split': screen(() => import('./split')),
  '/starting-balance': screen(() => import('./starting-balance')),
  '/streak': screen(() => import('./streak')),
  '/tab-item': screen(() => import('./tab-item')),
  '/teen-split/:id': screen(() => import('./teen-split/[id]')),
  '/teen/:id': screen(() => import('./teen/[id]')),
  '/terms': screen(() => import('./terms')),
  '/test-store': screen(() => import('./test-store')),
  '/transfer/:id': screen(() => import('./transfer/[id]')),
  '/trophy-case': screen(() => import('./trophy-case')),
  '/unsent': screen(() => import('./unsent')),
  '/widgets': screen(() => import('./widgets')),
};

type ParamsOf<Screens> = {
  [Path in keyof Screens]: Screens[Path] extends RouteScreen<infer Params> ? Params : never;
};

declare module '@/src/navigation/routes' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RouteParams extends ParamsOf<typeof TABS & typeof SCREENS> {}
}
