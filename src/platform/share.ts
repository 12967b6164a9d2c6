import { Share } from 'react-native';
import type { ShareText } from './share.types';

// expo-sharing takes files only.
export const shareText: ShareText = async (message) =>
  (await Share.share({ message })).action === Share.sharedAction ? 'shared' : 'dismissed';
