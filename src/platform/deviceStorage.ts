import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '@/src/sync/storage';

export const deviceStorage: Storage = {
  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value ?? '']);
  },
  async set(key, value) {
    // The native side takes calls in order, so this reads the old value and the write does not wait for it.
    const before = AsyncStorage.getItem(key).catch(() => null);
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      // iOS keeps a failed write in memory, and would store it along with the next one that works.
      const old = await before;
      await (old === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, old)).catch(() => null);
      throw error;
    }
  },
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
