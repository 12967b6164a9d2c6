import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './secrets.types';

export const secrets: Secrets = {
  read: (key) => SecureStore.getItemAsync(key),
  write: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: (key) => SecureStore.deleteItemAsync(key),
};
