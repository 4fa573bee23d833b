import { faker } from '@faker-js/faker/locale/en_US';
import { FUEL_LEVEL, INSPECTION_TYPE, VEHICLE_TYPE } from '@rigwalk/common';
import { addMinutes, eachDayOfInterval, isSameDay, isSunday, setHours, subDays } from 'date-fns';
import { DEFECT_SCENARIOS } from './defectScenarios.js';
import { REMARKS, SHIFTS, VEHICLES } from './fleet.js';

const HISTORY_DAY_COUNT = 21;
const START_DELAY_MINUTES = { min: 0, max: 40 };
const SHIFT_DURATION_MINUTES = { min: 8 * 60, max: 11 * 60 };
const MINUTES_BETWEEN_UNITS = 11;
const DAILY_MILES_FACTOR = { min: 0.8, max: 1.2 };
const REMARKS_PROBABILITY = 0.15;
const TRAILER_READINGS = { odometer: 0, fuel_level: FUEL_LEVEL.EMPTY };

/** Returns the workdays from oldest to newest. Today is one even on a Sunday. */
function listWorkdays(now) {
  return eachDayOfInterval({ start: subDays(now, HISTORY_DAY_COUNT), end: now }).filter(
    (day) => !isSunday(day) || isSameDay(day, now),
  );
}

/** Returns the readings before and after one shift, and advances vehicle.current_mileage. */
function simulateTrip(vehicle, dailyMiles) {
  if (vehicle.vehicle_type === VEHICLE_TYPE.TRAILER) {
    return { startReadings: TRAILER_READINGS, endReadings: TRAILER_READINGS };
  }
  const startMileage = vehicle.current_mileage;
  vehicle.current_mileage += Math.round(dailyMiles * faker.number.float(DAILY_MILES_FACTOR));
  return {
    startReadings: {
      odometer: startMileage,
      fuel_level: faker.helpers.arrayElement([FUEL_LEVEL.FULL, FUEL_LEVEL.THREE_QUARTERS]),
    },
    endReadings: {
      odometer: vehicle.current_mileage,
      fuel_level: faker.helpers.arrayElement([FUEL_LEVEL.HALF, FUEL_LEVEL.ONE_QUARTER]),
      remarks: faker.helpers.maybe(() => faker.helpers.arrayElement(REMARKS), {
        probability: REMARKS_PROBABILITY,
      }),
    },
  };
}

function planShiftReports({ day, workdayOffset, driverIndex, vehiclesByUnitNumber }) {
  const { startHour, dailyMiles, unitRotation } = SHIFTS[driverIndex];
  const shiftStart = addMinutes(setHours(day, startHour), faker.number.int(START_DELAY_MINUTES));
  const shiftEnd = addMinutes(shiftStart, faker.number.int(SHIFT_DURATION_MINUTES));

  return unitRotation[workdayOffset % unitRotation.length].flatMap((unitNumber, unitIndex) => {
    const trip = simulateTrip(vehiclesByUnitNumber.get(unitNumber), dailyMiles);
    const delayMinutes = unitIndex * MINUTES_BETWEEN_UNITS;
    const preTrip = {
      driverIndex,
      unitNumber,
      signedAt: addMinutes(shiftStart, delayMinutes),
      fields: { type: INSPECTION_TYPE.PRE_TRIP, ...trip.startReadings },
    };
    const postTrip = {
      driverIndex,
      unitNumber,
      signedAt: addMinutes(shiftEnd, delayMinutes),
      fields: { type: INSPECTION_TYPE.POST_TRIP, ...trip.endReadings },
      defectScenario: DEFECT_SCENARIOS.find(
        (scenario) =>
          scenario.unitNumber === unitNumber && scenario.workdayOffset === workdayOffset,
      ),
    };
    return [preTrip, postTrip];
  });
}

/** Returns the reports that the drivers signed up to now, in signing order. */
export default function planReports(now) {
  const vehiclesByUnitNumber = new Map(
    VEHICLES.map((vehicle) => [vehicle.unit_number, { ...vehicle }]),
  );
  const workdays = listWorkdays(now);

  const reports = workdays.flatMap((day, dayIndex) => {
    const workdayOffset = workdays.length - 1 - dayIndex;
    return [...SHIFTS.keys()].flatMap((driverIndex) =>
      planShiftReports({ day, workdayOffset, driverIndex, vehiclesByUnitNumber }),
    );
  });
  return reports
    .filter((report) => report.signedAt <= now)
    .sort((left, right) => left.signedAt - right.signedAt);
}
