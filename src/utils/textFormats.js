import { formatInteger, VEHICLE_TYPE_LABELS } from '@rigwalk/common';

/** Returns "1 defect" or "1,200 defects". */
export function formatCount(count, singularNoun) {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns the first letters of the first and last word of name. */
export function formatInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns "2021 Freightliner Cascadia · Tractor". */
export function formatVehicleDescription({ year, make, model, vehicle_type }) {
  return `${[year, make, model].filter(Boolean).join(' ')} · ${VEHICLE_TYPE_LABELS[vehicle_type]}`;
}
