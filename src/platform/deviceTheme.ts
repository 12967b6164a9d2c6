import { Appearance } from 'react-native';
import type { DeviceTheme } from './deviceTheme.types';

export const deviceTheme: DeviceTheme = {
  // The splash screen stays up until the profile has been read.
  atStart: 'system',
  follow: (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
};
