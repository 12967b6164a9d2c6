import { z } from 'zod';
import { deviceValue } from '@/src/store/deviceValue';

/** They belong to this device: who can see one phone says nothing about another. */
export const {
  store: useWidgetSettings,
  load: loadWidgetSettings,
  change: changeWidgetSettings,
} = deviceValue(
  'widgets',
  z.object({
    amountsOnLockScreen: z.boolean().default(false),
    hideEverywhere: z.boolean().default(false),
    /** Home has made its one offer. */
    offered: z.boolean().default(false),
  }),
);
