export { limitAttempts, refundAttempt } from './attempts';
export { networkOf } from './network';
export { createSession, requireUser } from './sessions';
export { findOrCreateUserByEmail } from './users';
