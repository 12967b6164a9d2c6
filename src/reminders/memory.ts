import { z } from 'zod';
import { deviceValue } from '@/src/store/deviceValue';

const noted = z.object({ key: z.string(), day: z.string(), at: z.number() });
export type Noted = z.infer<typeof noted>;

/** Reminders are shown by one device, so what was shown and declined is that device's own. */
export const {
  store: useReminderMemory,
  load: loadReminderMemory,
  change: changeReminderMemory,
} = deviceValue(
  'reminders',
  z.object({
    isOfferClosed: z.boolean().default(false),
    /** The latest that were scheduled, oldest first. One whose time has passed has been shown. */
    scheduled: z.array(noted).default([]),
    /** The waiting paycheck that the user has seen or been told of. */
    knownPay: z.string().nullable().default(null),
  }),
);
