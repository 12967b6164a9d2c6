import { Linking } from 'react-native';
import type { Store } from '@/core/features/plans/records';
import { router } from '@/src/navigation/router';

const PAGES = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

/** Only the store can cancel a plan or change how it is paid. */
export function openStorePage(store: Store): void {
  if (store === 'test') router.navigate('/test-store');
  else void Linking.openURL(PAGES[store]);
}
