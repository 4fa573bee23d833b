// 49 CFR 565.15 defines the layout, the model year codes and the check digit.

import { faker } from '@faker-js/faker/locale/en_US';

const FIRST_MODEL_YEAR = 2010;
const MODEL_YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY';
const PLANT_CODES = 'DJKLNS';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its index modulo 10.
const CHARACTER_VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const CHECK_DIGITS = '0123456789X';

function computeCheckDigit(vin) {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (CHARACTER_VALUES.indexOf(vin[index]) % 10),
    0,
  );
  return CHECK_DIGITS[weightedSum % CHECK_DIGITS.length];
}

/** Returns a VIN that starts with the 8 characters of prefix and has a random serial number. */
export default function generateVin(prefix, modelYear) {
  const suffix =
    MODEL_YEAR_CODES[modelYear - FIRST_MODEL_YEAR] +
    faker.string.fromCharacters(PLANT_CODES) +
    faker.string.numeric(6);
  return prefix + computeCheckDigit(`${prefix}0${suffix}`) + suffix;
}
