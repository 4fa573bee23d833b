// PDFKit draws a text in one font, and a character that the font lacks as a box.

import { createRequire } from 'node:module';

const requirePackage = createRequire(import.meta.url);

export const FONT_PATHS = {
  regular: requirePackage.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: requirePackage.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
  oblique: requirePackage.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Oblique.ttf'),
  han: requirePackage.resolve(
    '@openfonts/noto-sans-sc_chinese-simplified/files/noto-sans-sc-chinese-simplified-400.woff',
  ),
  // Version 5 of this package has no file with both Gurmukhi and Latin letters.
  gurmukhi: requirePackage.resolve(
    '@fontsource/noto-sans-gurmukhi/files/noto-sans-gurmukhi-all-400-normal.woff',
  ),
};

// These fonts also have Latin letters, for a text that mixes both scripts.
const SCRIPT_FONTS = [
  { pattern: /\p{Script=Han}/u, font: 'han' },
  { pattern: /\p{Script=Gurmukhi}/u, font: 'gurmukhi' },
];

// A flag or a pictograph, then its skin tone and the joiner to the next part of a sequence.
const EMOJI_PATTERN =
  /(\p{Regional_Indicator}{2}|\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F)\uFE0F?\p{Emoji_Modifier}?\u200D?/gu;

export function selectFont(text, defaultFont) {
  return SCRIPT_FONTS.find(({ pattern }) => pattern.test(text))?.font ?? defaultFont;
}

function formatEmojiName(emoji) {
  return `[${requirePackage('unicode-emoji-json')[emoji]?.name ?? 'emoji'}]`;
}

/** Replaces what no font has: an emoji by its name, and a tab or other blank by a space. */
export function convertToPrintableText(text) {
  return text
    .normalize()
    .replace(EMOJI_PATTERN, (sequence, emoji) => formatEmojiName(emoji))
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ');
}
