import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './secrets.types';

/** Like each user's own keys, it shows that someone has signed in since the app was installed. */
const markOf = (key: string): string => `user/has-${key}`;

const isNewInstall = async (): Promise<boolean> =>
  !(await AsyncStorage.getAllKeys()).some((key) => key.startsWith('user/'));

export const secrets: Secrets = {
  async read(key) {
    // The Keychain outlives the app, so deleting and installing it again would otherwise open the last account.
    if (await isNewInstall()) await secrets.erase(key);
    return SecureStore.getItemAsync(key);
  },
  async write(key, value) {
    await AsyncStorage.setItem(markOf(key), 'yes');
    await SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async erase(key) {
    await SecureStore.deleteItemAsync(key);
    await AsyncStorage.removeItem(markOf(key));
  },
};
