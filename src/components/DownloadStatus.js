import { StyleSheet, View } from 'react-native';
import { SPACING_TOKENS } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Notice from './Notice';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

// The API streams its files, so their total size is unknown.
function formatProgress(byteCount) {
  if (byteCount === 0) {
    return 'Preparing the file…';
  }
  if (byteCount < BYTES_PER_MEGABYTE) {
    return `Downloaded ${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB…`;
  }
  return `Downloaded ${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB…`;
}

/** The progress with Cancel, or the failure, of a useFileDownload result. Can render nothing. */
export default function DownloadStatus({ download }) {
  if (download.errorMessage) {
    return <Notice severity="error" message={download.errorMessage} />;
  }
  if (!download.isDownloading) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText variant="detail">{formatProgress(download.downloadedByteCount)}</AppText>
      <Button
        label="Cancel"
        accessibilityLabel="Cancel download"
        variant="text"
        onPress={download.cancelDownload}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING_TOKENS.sm,
  },
});
