import { PHOTO_STATUS } from '@rigwalk/common';
import openImage from '../openImage.js';
import { drawParagraph, reserveHeight } from './pdfLayout.js';
import { GAPS, TEXT_STYLES } from './pdfTheme.js';

const MAX_PHOTO_WIDTH = 240;
const MAX_PHOTO_HEIGHT = 160;
const CAPTION_HEIGHT = 24;
export const MAX_PHOTO_BLOCK_HEIGHT = GAPS.row + MAX_PHOTO_HEIGHT + CAPTION_HEIGHT;
// 216 pixels per inch.
const PIXELS_PER_POINT = 3;
const JPEG_QUALITY = 70;

const MISSING_PHOTO_TEXTS = {
  [PHOTO_STATUS.PENDING]: 'Photo pending: it has not been uploaded yet.',
  [PHOTO_STATUS.UNAVAILABLE]: 'Photo unavailable: it could not be uploaded.',
};

function downscalePhoto(imageBytes) {
  return openImage(imageBytes)
    .resize(MAX_PHOTO_WIDTH * PIXELS_PER_POINT, MAX_PHOTO_HEIGHT * PIXELS_PER_POINT, {
      fit: 'inside',
    })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

/** Draws the photo of itemResult at x, or the reason that it is missing. */
export default async function drawPhoto(pdf, itemResult, { x, readPhotoBytes }) {
  const { photo_status, photo_key, item_label } = itemResult;
  if (photo_status === PHOTO_STATUS.NONE) {
    return;
  }
  if (photo_status !== PHOTO_STATUS.STORED) {
    drawParagraph(pdf, MISSING_PHOTO_TEXTS[photo_status], TEXT_STYLES.caption, x);
    return;
  }

  const { data, info } = await downscalePhoto(await readPhotoBytes(photo_key));
  const height = info.height / PIXELS_PER_POINT;
  pdf.y += GAPS.row;
  reserveHeight(pdf, height + CAPTION_HEIGHT);
  const photoTop = pdf.y;
  pdf.image(data, x, photoTop, { height });
  pdf.y = photoTop + height + GAPS.line;
  drawParagraph(pdf, `Photo: ${item_label}`, TEXT_STYLES.caption, x);
}
