const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const SIZE_PX = 1024;

// The adaptive icon's mark stays inside Android's 66% safe zone.
const ICONS = [
  { fileName: 'icon.png', background: '#0f172a', scale: 0.74 },
  { fileName: 'adaptive-icon.png', background: 'transparent', scale: 0.52 },
  { fileName: 'splash-icon.png', background: 'transparent', scale: 0.9 },
];

const buildMarkup = ({ background, scale }) => `
  <body style="margin:0;background:${background}">
    <svg viewBox="-100 -100 200 200" style="display:block">
      <g transform="scale(${scale})">
        <circle r="86" fill="none" stroke="#2563eb" stroke-width="26" />
        <circle cx="14" cy="-14" r="38" fill="#f97316" />
      </g>
    </svg>
  </body>`;

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const icon of ICONS) {
    await page.setContent(buildMarkup(icon));
    await page.screenshot({ path: path.resolve(__dirname, '../assets', icon.fileName), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
