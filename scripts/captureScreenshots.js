// Draws the README's image from the sample season. Usage: node scripts/captureScreenshots.js [previewUrl]
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const previewUrl = process.argv[2] ?? 'http://localhost:8081';
const VIEWPORT = { width: 390, height: 800 };
const GAP_PX = 16;
const SETTLE_MS = 800;

/** Each of `steps` is the role and name of a control to press. */
const SCREENS = [
  { colorScheme: 'light', steps: [['tab', 'Coach']] },
  {
    colorScheme: 'light',
    steps: [
      ['button', /^Resume vs/],
      ['radio', '#22 Grant'],
    ],
  },
  {
    colorScheme: 'dark',
    steps: [
      ['tab', 'Coach'],
      ['button', /^Lakeview/],
    ],
  },
  {
    colorScheme: 'light',
    steps: [
      ['tab', 'Tactics'],
      ['button', /^2-3-1/],
    ],
  },
];

async function captureScreen(browser, { colorScheme, steps }) {
  const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 2, colorScheme });
  await page.clock.setFixedTime(new Date(2027, 4, 15, 12));
  await page.goto(`${previewUrl}/?demo`);
  for (const [role, name] of steps) await page.getByRole(role, { name }).first().click();
  await page.waitForTimeout(SETTLE_MS);
  const base64 = (await page.screenshot()).toString('base64');
  return `<img src="data:image/png;base64,${base64}" width="${VIEWPORT.width}" style="border-radius:20px">`;
}

async function captureScreenshots() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const images = [];
  for (const screen of SCREENS) images.push(await captureScreen(browser, screen));
  const viewport = { width: SCREENS.length * (VIEWPORT.width + GAP_PX) + GAP_PX, height: VIEWPORT.height + 2 * GAP_PX };
  const page = await browser.newPage({ viewport });
  await page.setContent(
    `<body style="display:flex;gap:${GAP_PX}px;margin:${GAP_PX}px;background:#64748b">${images.join('')}`,
  );
  await page.screenshot({ path: path.resolve(__dirname, '../docs/screenshots.png') });
  await browser.close();
}

captureScreenshots();
