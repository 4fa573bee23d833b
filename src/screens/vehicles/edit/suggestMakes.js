import { VEHICLE_MAKES } from '../../../constants/vehicleMakes';

const MAX_SUGGESTION_COUNT = 4;

function normalizeMake(make) {
  return make.toLowerCase().replace(/[\s-]/g, '');
}

/** Returns the makes that contain text, those that start with it first. */
export default function suggestMakes(text) {
  const searchText = normalizeMake(text);
  if (searchText === '' || VEHICLE_MAKES.includes(text)) {
    return [];
  }

  const findMatchIndex = (make) => normalizeMake(make).indexOf(searchText);
  return [
    ...VEHICLE_MAKES.filter((make) => findMatchIndex(make) === 0),
    ...VEHICLE_MAKES.filter((make) => findMatchIndex(make) > 0),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
