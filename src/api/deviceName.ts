import Constants from 'expo-constants';
import { Platform } from 'react-native';

const own = Platform.select({
  // Not the name that its owner gave it, which often holds their own.
  ios: Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone',
  android: Platform.OS === 'android' ? Platform.constants.Model : undefined,
  default: `${Constants.deviceName ?? 'Web'} browser`,
});

/** Names this device in the account's list. It travels in a header, so it is plain ASCII. */
export const deviceName: string = own?.replace(/[^ -~]/g, '').trim() || 'Android';
