// Redraws every PNG in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

import { findChromium } from './lib/chromium.mjs';

const GROUND = 'main { background: #20142A }';
const WHITE = 'path { fill: #fff; stroke: #fff }';

// `scale` is the mark's share of the width. Android crops adaptive icons and splashes to a circle.
const PICTURES = [
  { name: 'icon', size: 1024, scale: 0.72, css: GROUND },
  { name: 'icon-foreground', size: 432, scale: 0.48, css: '' },
  { name: 'icon-monochrome', size: 432, scale: 0.48, css: WHITE },
  { name: 'splash-dark', size: 720, scale: 0.8, css: '' },
  { name: 'notification-icon', size: 96, scale: 0.92, css: WHITE },
  { name: 'favicon', size: 96, scale: 0.82, css: `${GROUND} main { border-radius: 22% }` },
];

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, size, scale, css } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>
    main { position: fixed; inset: 0; display: grid; place-items: center }
    svg { width: ${scale * size}px } ${css}
  </style><main>${mark}</main>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
