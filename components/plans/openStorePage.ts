import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { Store } from '@/core/features/plans/records';

const PAGES = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

/** Only the store can cancel a plan or change how it is paid. */
export function openStorePage(store: Store): void {
  if (store === 'test') router.push('/test-store');
  else void openURL(PAGES[store]);
}
