// The parts of the engine that need zod or the commands, which are a third of what a browser would load before Home.
// The engine asks for them when it first reads an entry, runs a command or syncs.
export { completeArgs } from '@/core/whole/commands/completeArgs';
export { tryCommand } from '@/core/whole/commands/runCommand';
export { awaitingRows, releaseAwaiting } from './awaiting';
export { watchSteps, withOtherTime, withStepNoted } from './clockSteps';
export { askServer, exchange } from './exchange';
export { lostEntries } from './lostEntries';
export { dateReviewer, redated, withDatesSettled } from './misdated';
export { readBatch, readEntry, readLoss } from './schemas';
export { sendAgain } from './sendAgain';
