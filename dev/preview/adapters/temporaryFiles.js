// The phone's cache directory, in memory. A file's URI is its object URL.

import axios from 'axios';

const fileNamesByUri = new Map();

function addTemporaryFile(fileName, blob) {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export async function downloadTemporaryFile({ url, fileName, headers, signal, onProgress }) {
  const response = await axios.get(url, {
    headers,
    signal,
    responseType: 'blob',
    onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
  });
  return addTemporaryFile(fileName, response.data);
}

export async function writeTemporaryFile(fileName, text) {
  return addTemporaryFile(fileName, new Blob([text]));
}

export async function clearTemporaryFiles() {
  for (const uri of fileNamesByUri.keys()) {
    URL.revokeObjectURL(uri);
  }
  fileNamesByUri.clear();
}

export function saveToDownloads(uri) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileNamesByUri.get(uri);
  link.click();
}
