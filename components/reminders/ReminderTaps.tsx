import { useEffect } from 'react';
import { router, targetOf } from '@/src/navigation/router';
import { notifier } from '@/src/platform/notifier';

export function ReminderTaps(): null {
  useEffect(() => notifier.onOpen((route) => router.navigate(...targetOf(route))), []);
  return null;
}
