/** Renders the PNG icons in `assets` from their SVG sources. */
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { findChromium } from './findChromium';

const ICON_SIZE = 1024;

const ICONS = [
  { source: 'icon.svg', output: 'icon.png', cornerRadius: 0 },
  { source: 'icon.svg', output: 'splash-icon.png', cornerRadius: 230 },
  { source: 'adaptive-icon.svg', output: 'adaptive-icon.png', cornerRadius: 0 },
  { source: 'monochrome-icon.svg', output: 'monochrome-icon.png', cornerRadius: 0 },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { source, output, cornerRadius } of ICONS) {
    const svg = await readFile(`assets/${source}`, 'utf8');
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; border-radius: ${cornerRadius}px }</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${output}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
