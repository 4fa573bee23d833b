import { Platform } from 'react-native';
import { pressButton, selectPickerOption } from './input';

/** Mounts the picker of the PickerField with fieldLabel. On Android it is always mounted. */
export async function openPickerField(fieldLabel) {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${fieldLabel}: `));
  }
}

export async function fillPickerField(fieldLabel, optionLabel) {
  await openPickerField(fieldLabel);
  await selectPickerOption(optionLabel);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}
