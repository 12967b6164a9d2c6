import type { DeviceLock } from './deviceLock.types';

export const deviceLock: DeviceLock = { isOffered: false, isSet: async () => false, ask: async () => false };
