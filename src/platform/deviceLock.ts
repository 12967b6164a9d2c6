import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceLock } from './deviceLock.types';

export const deviceLock: DeviceLock = {
  isOffered: true,
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  ask: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
