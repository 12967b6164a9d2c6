import { useEffect } from 'react';
import { AppState } from 'react-native';
import { gameReminders } from '@/core/whole/reminders/gameReminders';
import { router, targetOf } from '@/src/navigation/router';
import { notifier } from '@/src/platform/notifier';
import { refreshPermission } from '@/src/reminders/permission';
import { useReminders } from '@/src/reminders/useReminders';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

export function GameReminders(): null {
  useReminders('game', gameReminders(useLedger(), useToday()));
  useEffect(() => notifier.onOpen((route) => router.navigate(...targetOf(route))), []);
  useEffect(() => {
    // Permission can be changed in the device's settings while the app is away.
    const foreground = AppState.addEventListener('change', () => void refreshPermission());
    return () => foreground.remove();
  }, []);
  return null;
}
