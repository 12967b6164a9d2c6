import { useGameChoices } from '@/src/game/settings';
import { useReminderMemory } from './memory';
import { usePermission } from './permission';

export function useMayOfferReminders(): boolean {
  const { paydayReminder, deadlineReminder } = useGameChoices();
  const isOpen = useReminderMemory((memory) => memory?.isOfferClosed === false);
  return usePermission() === 'unasked' && isOpen && (paydayReminder || deadlineReminder);
}
