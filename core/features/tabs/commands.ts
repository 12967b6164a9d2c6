import { itemCommands } from './itemCommands';
import { personCommands } from './personCommands';
import { repaymentCommands } from './repaymentCommands';
import { roommateCommands } from './roommateCommands';

export const tabCommands = { ...personCommands, ...itemCommands, ...repaymentCommands, ...roommateCommands };
