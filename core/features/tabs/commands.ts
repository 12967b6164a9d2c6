import { itemCommands } from './itemCommands';
import { personCommands } from './personCommands';
import { repaymentCommands } from './repaymentCommands';
import { roommateCommands } from './roommateCommands';
import { splitCommands } from './splitCommands';

export const tabCommands = {
  ...personCommands,
  ...itemCommands,
  ...splitCommands,
  ...repaymentCommands,
  ...roommateCommands,
};
