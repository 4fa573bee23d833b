import {
  formatInteger,
  MAX_UNCONFIRMED_MILEAGE_INCREASE,
  parseTypedInteger,
} from '@rigwalk/common';

/** Returns `{ title, message }` when the typed reading is implausible. A knownMileage of 0 is unknown. */
export default function getOdometerWarning(odometerText, knownMileage) {
  const odometer = parseTypedInteger(odometerText);
  const increase = odometer - knownMileage;

  if (increase < 0) {
    return {
      title: 'Mileage is lower than last time',
      message: `You entered ${formatInteger(odometer)}. The last known mileage is ${formatInteger(knownMileage)}.`,
    };
  }
  if (knownMileage > 0 && increase > MAX_UNCONFIRMED_MILEAGE_INCREASE) {
    return {
      title: 'Mileage is much higher than last time',
      message: `You entered ${formatInteger(odometer)}, which is ${formatInteger(increase)} more than the last known ${formatInteger(knownMileage)}.`,
    };
  }
  return null;
}
