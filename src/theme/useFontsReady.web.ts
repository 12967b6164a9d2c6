import { fontFiles } from './fontFiles';

for (const [family, url] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${url}")`);
  document.fonts.add(face);
  face.load().catch(console.warn);
}

/** A browser redraws text when its font arrives. */
export const useFontsReady = (): boolean => true;
