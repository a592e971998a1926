import { readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.json';

const PNG_COLOR_TYPE_RGBA = 6;

const { icon, android, plugins } = appConfig.expo;
const pluginOptions = Object.fromEntries(plugins.filter(Array.isArray));

function readPngHeader(relativePath: string): { width: number; height: number; hasAlpha: boolean } {
  const bytes = readFileSync(path.join(__dirname, '../..', relativePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes.readUInt8(25) === PNG_COLOR_TYPE_RGBA,
  };
}

test('the store icon is an opaque square of 1024 pixels', () => {
  expect(readPngHeader(icon)).toEqual({ width: 1024, height: 1024, hasAlpha: false });
});

test.each([
  ['adaptive foreground', 1024, android.adaptiveIcon.foregroundImage],
  ['adaptive monochrome', 1024, android.adaptiveIcon.monochromeImage],
  ['splash', 1024, pluginOptions['expo-splash-screen'].image],
  ['dark splash', 1024, pluginOptions['expo-splash-screen'].dark.image],
  ['notification', 96, pluginOptions['expo-notifications'].icon],
])('the %s image is a transparent square of %i pixels', (_name, size, imagePath) => {
  expect(readPngHeader(imagePath)).toEqual({ width: size, height: size, hasAlpha: true });
});
