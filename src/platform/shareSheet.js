import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export async function shareText(message) {
  await Share.share({ message });
}

/** Android uses mimeType. iOS takes the type from the file extension in uri. */
export async function shareFile({ uri, mimeType }) {
  await Sharing.shareAsync(uri, { mimeType });
}
