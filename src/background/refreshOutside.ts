import { announceFoundPay } from '@/src/reminders/announcePay';
import { loadReminderMemory } from '@/src/reminders/memory';
import { refreshPermission } from '@/src/reminders/permission';
import { rescheduleReminders } from '@/src/reminders/reschedule';
import { inTurn } from '@/core/basics/sync/turns';
import { publishWidgets } from '@/src/widgets/publish';
import { loadWidgetSettings } from '@/src/widgets/settings';

/** In order, so that a slow write cannot put a figure back after sign-out. */
const turns = inTurn();

const warn = (error: unknown): void => console.warn('The widgets or reminders were not updated.', error);

/** What the device holds for the signed-in user, and whether it lets the app notify. */
export const loadDeviceState = (): Promise<unknown> =>
  Promise.all([loadWidgetSettings(), loadReminderMemory(), refreshPermission()]).catch(warn);

/** Brings all that shows outside the app up to the rows. A step that fails does not stop the next. */
export const refreshOutside = (): Promise<void> =>
  turns(async () => {
    for (const step of [publishWidgets, announceFoundPay, rescheduleReminders]) await step().catch(warn);
  });
