import { act } from '@testing-library/react-native';
import { Alert } from 'react-native';
import waitForValue from '../waitForValue';

let openAlerts = [];

function describeAlert({ title, message, buttons }) {
  return { title, message, buttonLabels: buttons.map((button) => button.text) };
}

export function installAlerts() {
  Alert.alert = (title, message, buttons = [{ text: 'OK' }]) => {
    openAlerts.push({ title, message, buttons });
  };
}

export function closeAlerts() {
  openAlerts = [];
}

/** Waits until the top alert has buttonLabel, presses that button and returns the alert. */
export async function answerAlert(buttonLabel) {
  const button = await waitForValue(`an alert with the button "${buttonLabel}"`, () =>
    openAlerts.at(-1)?.buttons.find(({ text }) => text === buttonLabel),
  );
  const alert = openAlerts.pop();
  await act(async () => {
    button.onPress?.();
  });
  return describeAlert(alert);
}
