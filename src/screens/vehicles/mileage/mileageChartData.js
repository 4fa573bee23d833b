import { formatInteger, MILEAGE_ENTRY_TYPE } from '@rigwalk/common';
import { formatDate } from '../../../utils/dateFormats';
import formatMileage from '../formatMileage';

const MAX_CHART_ENTRY_COUNT = 30;
const TARGET_STEP_COUNT = 3;

export function isCorrection(entry) {
  return entry.entry_type === MILEAGE_ENTRY_TYPE.CORRECTION;
}

/** Returns the latest entries that have a known mileage, oldest first. history is newest first. */
export function selectChartEntries(history) {
  return history
    .filter((entry) => entry.mileage > 0)
    .slice(0, MAX_CHART_ENTRY_COUNT)
    .reverse();
}

/** Returns a vertical axis that contains every mileage. stepValue has one significant digit. */
export function calculateAxis(mileages) {
  const minMileage = Math.min(...mileages);
  const maxMileage = Math.max(...mileages);
  const exactStepValue = Math.max(1, (maxMileage - minMileage) / TARGET_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStepValue));
  const stepValue = Math.ceil(exactStepValue / magnitude) * magnitude;
  const minValue = Math.floor(minMileage / stepValue) * stepValue;
  const stepCount = Math.max(1, Math.ceil((maxMileage - minValue) / stepValue));
  return { minValue, stepValue, stepCount };
}

/** Returns the chart's text equivalent. entries is oldest first. */
export function describeChartEntries(entries) {
  const firstEntry = entries[0];
  const lastEntry = entries.at(-1);
  return `From ${formatInteger(firstEntry.mileage)} on ${formatDate(firstEntry.recorded_at)} to ${formatMileage(lastEntry.mileage)} on ${formatDate(lastEntry.recorded_at)}`;
}
