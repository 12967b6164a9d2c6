import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { SharePicture } from './sharePicture.types';

export const sharePicture: SharePicture = async (view) => {
  const path = await captureRef(view, { format: 'png' });
  // On iOS the capture answers with a bare path, and the share sheet takes only an address.
  const address = path.startsWith('/') ? `file://${path}` : path;
  await shareAsync(address, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share your picture' });
};
