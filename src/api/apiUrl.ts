import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl: configured, apiPort } = Constants.expoConfig?.extra ?? {};

function besideTheApp(): string {
  if (Platform.OS === 'web') return __DEV__ ? `http://${location.hostname}:${apiPort}` : location.origin;
  return `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:${apiPort}`;
}

/** The API_URL of the build, which a phone's release must have, or else the machine that served the app. */
export const apiUrl: string = configured ?? besideTheApp();
