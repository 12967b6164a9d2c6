import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from '@/src/sync/storage';

export const deviceStorage: Storage = {
  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value ?? '']);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
