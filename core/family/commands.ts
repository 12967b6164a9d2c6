import { z } from 'zod';
import { command } from '@/core/commands/command';
import { idField } from '@/core/commands/fields';
import { FAMILY_TABLES } from './records';

export const familyCommands = {
  'family.markRead': command('Read a family note', z.object({ id: idField }), ({ id }, budget) => {
    for (const table of FAMILY_TABLES) budget.update(table, id, { read: true });
  }),
};
