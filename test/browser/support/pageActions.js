import { formatVehicleName } from '@rigwalk/common';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/components/doubleTaps.js';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Clicks a control that is at the position of the previous click, without making a double tap. */
export function clickSlowly(locator) {
  return locator.click({ delay: DOUBLE_TAP_INTERVAL_MS });
}

/** Screens below the top one stay in the DOM. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}

export async function signIn(page, { email, password }) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Start inspection').waitFor();
}

/** Goes from Home to a signed pre-trip form in which every item passes. */
export async function completeCleanPreTrip(page, vehicle) {
  await getButton(page, 'Start inspection').click();
  await page.getByRole('radio', { name: formatVehicleName(vehicle) }).click();
  await getButton(page, 'Start pre-trip').click();
  await page.getByLabel('Start Mileage').click();
  await page.keyboard.type('120450');
  await page.getByRole('radio', { name: 'Fuel 3/4' }).click();
  for (const passButton of await page.getByRole('radio', { name: /^Pass: / }).all()) {
    await passButton.click();
  }
  await page.getByRole('button', { name: /^Sign as / }).click();
  await clickSlowly(page.getByRole('checkbox'));
}

export async function markDefect(page, itemLabel, note) {
  await page.getByRole('radio', { name: `Defect: ${itemLabel}` }).click();
  await fillFields(page, { [`Note for ${itemLabel}`]: note });
}

export async function submitForm(page) {
  await getButton(page, 'Submit').click();
  await getVisibleText(page, 'Receipt').waitFor();
}
