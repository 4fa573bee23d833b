import { MAX_IMPORT_BYTES } from '@rigwalk/common';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { usePlatform } from '../../../context/PlatformContext';
import { usePreviewVehicleImport } from '../../../hooks/useVehicleMutations';
import useImportSubmission from './useImportSubmission';

function assertFileSize(size) {
  if (size > MAX_IMPORT_BYTES) {
    const error = new Error(`size must be at most ${MAX_IMPORT_BYTES} bytes, received ${size}`);
    throw Object.assign(error, { code: 'payload_too_large' });
  }
}

/** preview is `{ fileName, fileBytes, result }` after fileSubmission has checked a chosen file. */
export default function useImportPreview() {
  const { fileStore } = usePlatform();
  const previewImport = usePreviewVehicleImport();
  const [preview, setPreview] = useState(null);

  const fileSubmission = useImportSubmission(async () => {
    // Android providers report many MIME types for CSV, so a type filter would disable valid files.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) {
      return;
    }
    const [file] = assets;
    setPreview(null);
    // An Android provider can omit file.size, so the size is read from the picker's copy.
    assertFileSize(await fileStore.getFileSize(file.uri));
    // The server needs the undecoded bytes to recognize a workbook or a wrong encoding.
    const fileBytes = await fileStore.readBytes(file.uri);
    setPreview({ fileName: file.name, fileBytes, result: await previewImport(fileBytes) });
  });

  return { preview, fileSubmission };
}
