import { extname } from 'node:path';
import { createNativeMethod } from './appProcess';
import { writeCachedFile } from './fileSystem';

let queuedDocuments = [];

function pickDocument() {
  if (queuedDocuments.length === 0) {
    return { canceled: true, assets: null };
  }
  const { name, content, mimeType } = queuedDocuments.shift();
  const uri = writeCachedFile('DocumentPicker', extname(name), content);
  // Like some Android providers, this one reports no size.
  return { canceled: false, assets: [{ uri, name, mimeType }] };
}

export function installDocumentPicker() {
  global.expo.modules.ExpoDocumentPicker = { getDocumentAsync: createNativeMethod(pickDocument) };
}

export function resetDocumentPicker() {
  queuedDocuments = [];
}

/** Sets the result of the next getDocumentAsync. Without one, the user cancels. */
export function queueDocument({ name, content, mimeType = 'text/csv' }) {
  queuedDocuments.push({ name, content, mimeType });
}
