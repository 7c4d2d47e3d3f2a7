// Renders the store icon, the Android adaptive icon and the splash image from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ASSETS_DIRECTORY = join(__dirname, '../assets');
const IMAGE_SIZE = 1024;

function toCssUrl(svg: string): string {
  return `url(data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')})`;
}

const markSvg = readFileSync(join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
const mark = toCssUrl(markSvg);
/** As a luminance mask: the page and its rings are opaque, and the bars are holes. */
const markMask = toCssUrl(markSvg.replace('#5BD3C2', 'white').replace(/stroke="#\w+"/g, 'stroke="black"'));

/** Android crops an adaptive icon to a circle as small as 61% of the image. */
const STYLES_BY_FILE_NAME = {
  'icon.png': `background: ${mark} 50% 52% / 68% no-repeat, linear-gradient(#0C8577, #075B52)`,
  'adaptive-icon.png': `background: ${mark} 50% 51% / 44% no-repeat`,
  'monochrome-icon.png': `background: black; mask: ${markMask} 50% 51% / 44% no-repeat luminance`,
  'splash.png': `background: ${mark} center / 64% no-repeat`,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
    await page.setContent(`<div style="position: fixed; inset: 0; ${style}"></div>`);
    await page.screenshot({ path: join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
