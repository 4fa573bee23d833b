// Renders the logo as the images that app.json names.

import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { LOGO_PATH, LOGO_VIEW_BOX } from '../assets/logoShape.js';
import { COLOR_TOKENS } from '../src/constants/theme.js';

const IMAGE_SIZE_PIXELS = 1024;
const ICON_LOGO_SCALE = 0.72;
// An Android launcher can mask everything outside a circle of 61% of the image's width.
const ADAPTIVE_ICON_LOGO_SCALE = 0.46;

/** Returns a transparent image with the logo centered at logoScale of its width. */
function renderLogo(logoScale) {
  const logoSize = IMAGE_SIZE_PIXELS * logoScale;
  const offset = (IMAGE_SIZE_PIXELS - logoSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PIXELS}" height="${IMAGE_SIZE_PIXELS}">
      <svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}" viewBox="${LOGO_VIEW_BOX}">
        <path d="${LOGO_PATH}" fill="${COLOR_TOKENS.textInverse}" fill-rule="evenodd" />
      </svg>
    </svg>`;
  return sharp(Buffer.from(svg));
}

// The App Store rejects an icon that has an alpha channel.
await renderLogo(ICON_LOGO_SCALE)
  .flatten({ background: COLOR_TOKENS.brand })
  .toFile('assets/icon.png');
await renderLogo(ADAPTIVE_ICON_LOGO_SCALE).toFile('assets/adaptive-icon.png');
await renderLogo(1).toFile('assets/splash-icon.png');
