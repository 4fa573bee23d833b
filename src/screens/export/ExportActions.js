import { MAX_PDF_INSPECTION_COUNT } from '@rigwalk/common';
import { useState } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DownloadStatus from '../../components/DownloadStatus';
import useExportCount from '../../hooks/useExportCount';
import useFileDownload from '../../hooks/useFileDownload';
import useIsOnline from '../../hooks/useIsOnline';
import ExportSummary from './ExportSummary';

const CSV_FORMAT = { extension: 'csv', mimeType: 'text/csv' };
const PDF_FORMAT = { extension: 'pdf', mimeType: 'application/pdf' };

/** params are the query parameters of the export endpoints. */
export default function ExportActions({ params, isRangeValid }) {
  const isOnline = useIsOnline();
  const countQuery = useExportCount(params, { enabled: isRangeValid });
  const download = useFileDownload();
  const [requestedFormat, setRequestedFormat] = useState(null);
  const canExport = isOnline && countQuery.data > 0 && !download.isDownloading;

  function exportFile(format) {
    setRequestedFormat(format);
    download.downloadAndShare({
      path: `/export.${format.extension}`,
      params,
      fileName: `inspections_${params.from}_to_${params.to}.${format.extension}`,
      mimeType: format.mimeType,
    });
  }

  return (
    <>
      <DownloadStatus download={download} />
      {!download.isDownloading && (
        <ExportSummary countQuery={countQuery} isRangeValid={isRangeValid} />
      )}
      <ButtonRow>
        <Button
          label="Export PDF"
          variant="outline"
          isLoading={download.isDownloading && requestedFormat === PDF_FORMAT}
          disabled={!canExport || countQuery.data > MAX_PDF_INSPECTION_COUNT}
          onPress={() => exportFile(PDF_FORMAT)}
        />
        <Button
          label="Export CSV"
          isLoading={download.isDownloading && requestedFormat === CSV_FORMAT}
          disabled={!canExport}
          onPress={() => exportFile(CSV_FORMAT)}
        />
      </ButtonRow>
    </>
  );
}
