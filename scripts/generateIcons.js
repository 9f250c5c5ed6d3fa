// Draws the app icon, adaptive icon, notification icon and splash image from the logo's paths.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { expo: appConfig } = require('../app.json');
const { getChromiumLaunchOptions } = require('./chromium');
const { ROOT_DIRECTORY } = require('./environment');
const { runScript } = require('./runScript');
const logo = require('../src/constants/logo.json');

const brandColor = appConfig.primaryColor;

const IMAGES = [
  { fileName: 'icon.png', size: 1024, background: brandColor },
  {
    fileName: 'splash-icon.png',
    size: 512,
    background: brandColor,
    cornerRadius: logo.cornerRadius,
  },
  // Android masks the outer third of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.66 },
  { fileName: 'notification-icon.png', size: 96, scale: 1.3 },
];

function buildSvg({ size, background = 'none', cornerRadius = 0, scale = 1 }) {
  return `<svg width="${size}" height="${size}" viewBox="${logo.viewBox}" style="position: fixed; inset: 0">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}" />
    <g fill="none" stroke="white" stroke-linecap="round" stroke-linejoin="round"
       transform="scale(${scale})" transform-origin="center">
      <path d="${logo.letterPath}" stroke-width="${logo.letterStrokeWidth}" />
      <path d="${logo.checkPath}" stroke-width="${logo.checkStrokeWidth}" />
    </g>
  </svg>`;
}

runScript(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(buildSvg(image));
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', image.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
});
