import { formatCount } from '../../utils/textFormats';

/** A mileage of 0 means that it is unknown, as on a trailer without an odometer. */
export default function formatMileage(mileage) {
  return mileage === 0 ? 'Mileage unknown' : formatCount(mileage, 'mile');
}
