import { setStringAsync } from 'expo-clipboard';
import type { ShareText } from './share.types';

export const shareText: ShareText = async (message) =>
  (await setStringAsync(message)) ? 'copied' : 'dismissed';
