import { type RouteScreen, screen, withParams } from '@/components/shell/screen';
import type { TabRoute } from '@/src/navigation/routes';
import Home from './(tabs)/index';

export const TABS = {
  '/': withParams(Home),
  '/activity': screen('ActivityScreen'),
  '/goals': screen('GoalsScreen'),
  '/tabs': screen('TabsScreen'),
  '/more': screen('MoreScreen'),
} satisfies Record<TabRoute, unknown>;

/** Every other screen, by its path. Its props are the route's params, which are text. */
export const SCREENS = {
  '/achievements': screen('AchievementsScreen'),
  '/add-expense': screen('AddExpenseScreen'),
  '/balance-check': screen('BalanceCheckScreen'),
  '/bank': screen('BankScreen'),
  '/bill': screen('BillScreen'),
  '/bill-form': screen('BillFormScreen'),
  '/bills': screen('BillsScreen'),
  '/bucket/:name': screen('BucketScreen'),
  '/challenge': screen('ChallengeScreen'),
  '/change-email': screen('ChangeEmailScreen'),
  '/coming': screen('ComingScreen'),
  '/delete-account': screen('DeleteAccountScreen'),
  '/devices': screen('DevicesScreen'),
  '/expense/:id': screen('ExpenseScreen'),
  '/family': screen('FamilyScreen'),
  '/goal': screen('GoalScreen'),
  '/goal-entry': screen('GoalEntryScreen'),
  '/goal-form': screen('GoalFormScreen'),
  '/goal-purchase': screen('GoalPurchaseScreen'),
  '/goal-shares': screen('GoalSharesScreen'),
  '/import': screen('ImportScreen'),
  '/income/:id': screen('IncomeScreen'),
  '/job': screen('JobScreen'),
  '/log-income': screen('LogIncomeScreen'),
  '/looks': screen('LooksScreen'),
  '/moves': screen('MovesScreen'),
  '/next-payday': screen('NextPaydayScreen'),
  '/pay-schedule': screen('PayScheduleScreen'),
  '/pay-back': screen('PayBackScreen'),
  '/paywall': screen('PaywallScreen'),
  '/person': screen('PersonScreen'),
  '/person-form': screen('PersonFormScreen'),
  '/plan': screen('PlanScreen'),
  '/privacy': screen('PrivacyScreen'),
  '/profile': screen('ProfileScreen'),
  '/projections': screen('ProjectionsScreen'),
  '/recap': screen('RecapScreen'),
  '/recaps': screen('RecapsScreen'),
  '/questions': screen('QuestionsScreen'),
  '/repayment': screen('RepaymentScreen'),
  '/roommate-bill': screen('RoommateBillScreen'),
  '/roth': screen('RothScreen'),
  '/roth-contribution': screen('RothContributionScreen'),
  '/roth-income': screen('RothIncomeScreen'),
  '/settings': screen('SettingsScreen'),
  '/spending': screen('SpendingScreen'),
  '/spending-entries': screen('SpendingEntriesScreen'),
  '/share': screen('ShareScreen'),
  '/split': screen('SplitScreen'),
  '/starting-balance': screen('StartingBalanceScreen'),
  '/streak': screen('StreakScreen'),
  '/tab-item': screen('TabItemScreen'),
  '/teen-split/:id': screen('TeenSplitScreen'),
  '/teen/:id': screen('TeenScreen'),
  '/terms': screen('TermsScreen'),
  '/test-store': screen('TestStoreScreen'),
  '/transfer/:id': screen('TransferScreen'),
  '/trophy-case': screen('TrophyCaseScreen'),
  '/unsent': screen('UnsentScreen'),
  '/what-they-see': screen('WhatTheySeeScreen'),
  '/widgets': screen('WidgetsScreen'),
};

type ParamsOf<Screens> = {
  [Path in keyof Screens]: Screens[Path] extends RouteScreen<infer Params> ? Params : never;
};

declare module '@/src/navigation/routes' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RouteParams extends ParamsOf<typeof TABS & typeof SCREENS> {}
}
