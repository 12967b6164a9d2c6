import { captureRef } from 'react-native-view-shot';
import type { SharePicture } from './sharePicture.types';

export const sharePicture: SharePicture = async (view) => {
  const href = await captureRef(view, { format: 'png', result: 'data-uri' });
  Object.assign(document.createElement('a'), { href, download: 'teen-budget.png' }).click();
};
