import { createRequire } from 'node:module';

const requirePackage = createRequire(import.meta.url);

/** Returns a sharp pipeline for imageBytes, rotated as their EXIF orientation specifies. */
export default function openImage(imageBytes, inputOptions) {
  // Loaded on first use, so a process that handles no photo does not keep libvips in memory.
  const sharp = requirePackage('sharp');
  // No image is processed twice, so libvips's operation cache would only retain memory.
  sharp.cache(false);
  return sharp(imageBytes, { autoOrient: true, ...inputOptions });
}
