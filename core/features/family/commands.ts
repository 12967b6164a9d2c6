import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { idField } from '@/core/basics/commands/fields';
import { FAMILY_TABLES, REACTIONS } from './records';

export const familyCommands = {
  'family.markRead': command('Read a family note', z.object({ id: idField }), ({ id }, context) => {
    for (const table of FAMILY_TABLES) context.update(table, id, { read: true });
  }),

  'family.react': command(
    'Answer a family note',
    z.object({ id: idField, reaction: z.enum(REACTIONS).nullable() }),
    ({ id, reaction }, context) => context.update('encouragements', id, { reaction, read: true }),
  ),
};
