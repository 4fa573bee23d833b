// The native side of expo-image. A view loads its source only when a test calls loadImage.

import { fireEvent } from '@testing-library/react-native';
import sharp from 'sharp';
import waitForValue from '../waitForValue';
import { createNativeMethod } from './appProcess';
import { readFileBytes } from './fileSystem';
import { sendHttpRequest } from './http';

let diskCacheClearCount = 0;

function clearDiskCache() {
  diskCacheClearCount += 1;
  return true;
}

async function readSourceBytes({ uri, headers }) {
  if (uri.startsWith('file:')) {
    return readFileBytes(uri);
  }
  const response = await sendHttpRequest({ method: 'GET', url: uri, headers });
  if (response.status !== 200) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.bytes;
}

function isImageViewWithSource(node) {
  return node.type === 'ViewManagerAdapter_ExpoImage' && node.props.source.length > 0;
}

export function installImageView() {
  global.expo.modules.ExpoImage = {
    clearDiskCache: createNativeMethod(clearDiskCache),
    clearMemoryCache: createNativeMethod(() => true),
  };
}

export function resetImageView() {
  diskCacheClearCount = 0;
}

export function getImageCacheClearCount() {
  return diskCacheClearCount;
}

/**
 * Loads the source of the image at or under element, fires onLoad and returns its bytes, width and
 * height. Fires onError and rejects when the source does not load.
 */
export async function loadImage(element) {
  const view = await waitForValue(
    'an image with a source',
    () => element.findAll(isImageViewWithSource)[0],
  );
  const [source] = view.props.source;
  try {
    const bytes = await readSourceBytes(source);
    const { width, height } = await sharp(bytes).metadata();
    fireEvent(view, 'load', { nativeEvent: { source: { url: source.uri, width, height } } });
    return { bytes, width, height };
  } catch (error) {
    fireEvent(view, 'error', { nativeEvent: { error: error.message } });
    throw error;
  }
}
