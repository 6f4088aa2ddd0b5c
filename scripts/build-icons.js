// Renders the app icons and the splash image from assets/logo.svg. Usage: node scripts/build-icons.js
const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { LAUNCH_OPTIONS } = require('../tests/support/chromium');

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, css: 'rect { rx: 0 }', isOpaque: true },
  { fileName: 'adaptive-icon.png', sizePx: 1024, css: 'rect { display: none } svg { scale: 0.62 }' },
  { fileName: 'splash-icon.png', sizePx: 512, css: 'rect { display: none }' },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    css: 'rect { display: none } svg { scale: 1.25; filter: brightness(0) invert(1) }',
  },
];

async function buildIcons() {
  const logo = fs.readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const { fileName, sizePx, css, isOpaque } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !isOpaque });
  }
  await browser.close();
}

buildIcons();
