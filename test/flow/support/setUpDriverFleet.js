import { createTestMember, createTestOrganization } from '../../support/testClients';
import { createTestVehicle, getResource } from '../../support/testRecords';
import { getFlowApi } from './flowApi';
import { startInspection } from './inspectionActions';
import { launchApp } from './launchApp';

/**
 * Gives each test a new organization with one driver and "Unit 104" at 120,000 miles. The returned
 * object has adminClient, driverClient and vehicle once a test starts.
 */
export default function setUpDriverFleet() {
  const api = getFlowApi();

  const fleet = {
    /** Launches the app as the driver and starts an inspection of the vehicle. */
    async openForm(type) {
      await launchApp({ signedInAs: fleet.driverClient });
      await startInspection(fleet.vehicle, type);
    },

    /** Returns the full records on the server, newest first. */
    async listStoredInspections() {
      const { items } = await getResource(fleet.adminClient, '/inspections');
      return Promise.all(
        items.map(({ id }) => getResource(fleet.adminClient, `/inspections/${id}`)),
      );
    },
  };

  beforeEach(async () => {
    fleet.adminClient = await createTestOrganization(api);
    fleet.driverClient = await createTestMember(fleet.adminClient);
    fleet.vehicle = await createTestVehicle(fleet.adminClient, {
      unit_number: '104',
      current_mileage: 120000,
    });
  });

  return fleet;
}
