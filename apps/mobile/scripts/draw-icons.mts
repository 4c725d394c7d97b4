// Draws the app icons and the splash image from the mark. Run it with `npm run icons` in this workspace.
import { chromium } from '@playwright/test';
import which from 'which';
import { ARTWORK, LIGHT } from '../src/theme/colors';
import { BUBBLE_PATH, PULSE_PATH, PULSE_WIDTH } from '../src/theme/mark';

const mark = (bubble: string, pulse: string): string =>
  `<path d="${BUBBLE_PATH}" fill="${bubble}"/>
   <path d="${PULSE_PATH}" fill="none" stroke="${pulse}" stroke-width="${PULSE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`;

const coloured = mark(ARTWORK.green, ARTWORK.white);
const silhouette = `<mask id="mark">${mark('white', 'black')}</mask><rect width="100" height="100" fill="white" mask="url(#mark)"/>`;

// Android crops adaptive icons and splash images to a circle, hence their wide margins.
const IMAGES = [
  { name: 'icon', size: 1024, margin: 20, drawing: coloured, background: LIGHT.brand.tint },
  { name: 'adaptive-icon', size: 1024, margin: 50, drawing: coloured },
  { name: 'monochrome-icon', size: 1024, margin: 50, drawing: silhouette },
  { name: 'notification-icon', size: 96, margin: 2, drawing: silhouette },
  { name: 'splash', size: 512, margin: 10, drawing: coloured },
  { name: 'favicon', size: 64, margin: 0, drawing: coloured },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
for (const { name, size, margin, drawing, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  await page.setContent(
    `<body style="margin:0;background:${background ?? 'none'}"><svg style="display:block" viewBox="${viewBox}">${drawing}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
}
await browser.close();
