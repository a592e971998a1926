// Renders the PNG files that app.json references, from the mascot.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { buildMascotSvg } from '@/lib/mascotSvg';

import { findChromiumPath } from './findChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
const MASCOT = buildMascotSvg({ isAsleep: false });

// Every layer uses the mascot's coordinates: a 120 × 120 square with its center at (60, 60).
const MASCOT_CENTER = 60;
const COLOR_LAYER = `<svg width="120" height="120">${MASCOT}</svg>`;

const BACKGROUND_LAYER = `
  <linearGradient id="gradient" x2="0" y2="1">
    <stop stop-color="#3B6A58"/>
    <stop offset="1" stop-color="#28493C"/>
  </linearGradient>
  <rect x="-20" y="-20" width="160" height="160" fill="url(#gradient)"/>`;

// Android tints this layer and reads only its alpha channel.
const MONOCHROME_LAYER = `
  <style>
    #tail, #crest, #body, #beak { fill: white }
    #legs, #beak { stroke: white }
    #wing, #eye { fill: black }
    #belly, #cheek, #eye-highlight { display: none }
  </style>
  <mask id="silhouette">${COLOR_LAYER}</mask>
  <rect width="120" height="120" fill="white" mask="url(#silhouette)"/>`;

const IMAGES = {
  icon: { pixelSize: 1024, viewBoxSize: 144, content: BACKGROUND_LAYER + COLOR_LAYER },
  // The mascot must fit the adaptive icon's safe zone, a circle of 66/108 of the image width.
  'adaptive-icon-foreground': { pixelSize: 1024, viewBoxSize: 228, content: COLOR_LAYER },
  'adaptive-icon-monochrome': { pixelSize: 1024, viewBoxSize: 228, content: MONOCHROME_LAYER },
  'splash-icon': { pixelSize: 1024, viewBoxSize: 120, content: COLOR_LAYER },
  'notification-icon': { pixelSize: 96, viewBoxSize: 122, content: MONOCHROME_LAYER },
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const [name, { pixelSize, viewBoxSize, content }] of Object.entries(IMAGES)) {
    const origin = MASCOT_CENTER - viewBoxSize / 2;
    const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(' ');
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
