import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage, STORAGE_FAILURE_MESSAGE } from './errorMessages';

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast('success', message);
}

export function showFailureToast(message) {
  showToast('error', message);
}

export function showErrorToast(error) {
  showFailureToast(getErrorMessage(error));
}

export function showStorageFailureToast() {
  showFailureToast(STORAGE_FAILURE_MESSAGE);
}
