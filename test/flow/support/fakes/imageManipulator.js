// Replaces the native module of expo-image-manipulator with sharp.

import sharp from 'sharp';
import createGate from '../createGate';
import { createNativeMethod } from './appProcess';
import { readFileBytes, writeCachedFile } from './fileSystem';

let saveGate = null;

function createImageRef({ data, info }) {
  return {
    bytes: data,
    width: info.width,
    height: info.height,
    saveAsync: createNativeMethod(async ({ format = 'jpeg', compress = 1 } = {}) => {
      await saveGate?.waitForRelease();
      const quality = Math.round(compress * 100);
      const bytes = await sharp(data).toFormat(format, { quality }).toBuffer();
      const uri = writeCachedFile('ImageManipulator', `.${format}`, bytes);
      return { uri, width: info.width, height: info.height };
    }),
    release() {},
  };
}

/** source is a file URI or an image that renderAsync returned. */
function createContext(source) {
  let targetSize = {};
  const context = {
    resize(size) {
      targetSize = size;
      return context;
    },
    renderAsync: createNativeMethod(async () => {
      const bytes = typeof source === 'string' ? readFileBytes(source) : source.bytes;
      const { width = null, height = null } = targetSize;
      const fit = width && height ? 'fill' : 'cover';
      const image = sharp(bytes).autoOrient().resize(width, height, { fit });
      return createImageRef(await image.toBuffer({ resolveWithObject: true }));
    }),
    release() {},
  };
  return context;
}

export function installImageManipulator() {
  global.expo.modules.ExpoImageManipulator = { manipulate: createContext };
}

export function resetImageManipulator() {
  saveGate = null;
}

/** Delays saveAsync. Returns the gate that releases it. */
export function holdImageResize() {
  saveGate = createGate();
  return saveGate;
}

export function createJpeg({ width = 800, height = 600 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}
