import { faker } from '@faker-js/faker/locale/en_US';
import { ARCHIVED_UNIT_NUMBER, CUSTOM_TEMPLATE, MILEAGE_CORRECTION, VEHICLES } from './fleet.js';
import generateVin from './generateVin.js';
import planReports from './planReports.js';
import submitPlannedReport from './submitPlannedReport.js';

const RANDOM_SEED = 396;
const UNREVIEWED_REPORT_COUNT = 9;

async function createVehicles(adminClient) {
  const vehiclesByUnitNumber = new Map();
  for (const { vinPrefix, ...fields } of VEHICLES) {
    const vehicle = await adminClient.post('/vehicles', {
      ...fields,
      vin: generateVin(vinPrefix, fields.year),
      plate: faker.helpers.replaceSymbols('P?? ####'),
    });
    vehiclesByUnitNumber.set(vehicle.unit_number, vehicle);
  }
  return vehiclesByUnitNumber;
}

async function createReports({ adminClient, driverClients, vehiclesByUnitNumber }) {
  const { items: templates } = await adminClient.get('/templates');
  const templatesByType = new Map(templates.map((template) => [template.vehicle_type, template]));

  const inspectionIds = [];
  for (const report of planReports(new Date())) {
    const vehicle = vehiclesByUnitNumber.get(report.unitNumber);
    const inspection = await submitPlannedReport(report, {
      vehicle,
      template: templatesByType.get(vehicle.vehicle_type) ?? templatesByType.get(null),
      driverClient: driverClients[report.driverIndex],
      adminClient,
    });
    inspectionIds.push(inspection.id);
  }

  for (const inspectionId of inspectionIds.slice(0, -UNREVIEWED_REPORT_COUNT)) {
    await adminClient.post(`/inspections/${inspectionId}/review`);
  }
}

/** Creates the vehicles, the custom template and the reports through the API. */
export default async function seedFleet({ adminClient, driverClients }) {
  faker.seed(RANDOM_SEED);

  const vehiclesByUnitNumber = await createVehicles(adminClient);
  const getVehiclePath = (unitNumber) => `/vehicles/${vehiclesByUnitNumber.get(unitNumber).id}`;
  await adminClient.patch(getVehiclePath(ARCHIVED_UNIT_NUMBER), { archived: true });
  await adminClient.post(`${getVehiclePath(MILEAGE_CORRECTION.unitNumber)}/mileage-corrections`, {
    mileage: MILEAGE_CORRECTION.mileage,
    reason: MILEAGE_CORRECTION.reason,
  });
  await adminClient.post('/templates', CUSTOM_TEMPLATE);

  await createReports({ adminClient, driverClients, vehiclesByUnitNumber });
}
