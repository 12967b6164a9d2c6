import { z } from 'zod';
import { MAIN_FIGURES } from '@/core/whole/widgets/figureFace';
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
    mainFigure: z.enum(MAIN_FIGURES).default('safe'),
    goalId: z.string().nullable().default(null),
    /** Home has made its one offer. */
    offered: z.boolean().default(false),
  }),
);
