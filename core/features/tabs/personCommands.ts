import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { idField, optionalTextField, textField } from '@/core/basics/commands/fields';
import { readHandle } from './handles';
import { PAYMENT_APPS, type PaymentApp } from './records';

// Long enough for a pasted profile link.
const typedHandle = optionalTextField(200);

const details = z.object({
  id: idField,
  name: textField('Enter their name.', 40),
  paymentApp: z.enum(PAYMENT_APPS).optional(),
  paymentHandle: typedHandle.optional(),
});

const handleIn = (app: PaymentApp, typed = ''): string | null =>
  app === 'none' ? null : readHandle(app, typed, 'paymentHandle');

export const personCommands = {
  'person.add': command('Person', details, ({ id, name, paymentApp = 'none', paymentHandle }, context) => {
    context.insert('people', { id, name, paymentApp, paymentHandle: handleIn(paymentApp, paymentHandle) });
  }),

  'person.edit': command(
    'Edit person',
    details.partial({ name: true }),
    ({ id, name, paymentApp, paymentHandle }, context) => {
      const person = context.need('people', id, 'person');
      const app = paymentApp ?? person.paymentApp;
      // A handle belongs to one app: in another it could be a stranger's.
      const keepsHandle = paymentHandle === undefined && app === person.paymentApp;
      context.update('people', id, {
        name,
        paymentApp,
        paymentHandle: keepsHandle ? undefined : handleIn(app, paymentHandle),
      });
    },
  ),

  // Their items and repayments stay where they are, out of sight, so that Undo brings the tab back whole.
  'person.delete': command('Delete person', z.object({ id: idField }), ({ id }, context) =>
    context.remove('people', id),
  ),

  'person.restore': command('Bring back person', z.object({ id: idField }), ({ id }, context) =>
    context.restore('people', id),
  ),

  'ownHandle.set': command(
    'Your payment handle',
    z.object({ app: z.enum(PAYMENT_APPS).exclude(['none']), handle: typedHandle }),
    ({ app, handle }, context) => {
      context.insert('ownHandles', { id: context.userId, venmo: null, cashapp: null });
      context.update('ownHandles', context.userId, { [app]: readHandle(app, handle, 'handle') });
    },
  ),
};
