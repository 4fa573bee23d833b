import { Linking } from 'react-native';

export async function openSettings() {
  await Linking.openSettings();
}
