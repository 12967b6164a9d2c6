import fc from 'fast-check';

// A fixed seed makes a failure repeat on every machine. SEED=123 explores other cases.
const seed = Number(process.env.SEED || 20_240_229);
if (!Number.isInteger(seed)) throw new Error(`SEED must be a whole number, not "${process.env.SEED}".`);

fc.configureGlobal({ seed });
