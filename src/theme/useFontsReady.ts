import { useFonts } from 'expo-font';
import { fontFiles } from './fontFiles';

/** A phone does not redraw text when its font arrives, so the app waits. If one fails, the system's is used. */
export function useFontsReady(): boolean {
  const [areLoaded, error] = useFonts(fontFiles);
  return areLoaded || error !== null;
}
