import { rm } from 'node:fs/promises';

export default async function deletePreviewExport() {
  await rm(process.env.TEST_PREVIEW_DIRECTORY, { recursive: true });
}
