import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import { FAMILY_TABLES } from './records';

export const familyCommands = {
  'family.markRead': command('Read a family note', z.object({ id: idField }), ({ id }, context) => {
    for (const table of FAMILY_TABLES) context.update(table, id, { read: true });
  }),
};
