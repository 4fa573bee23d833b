import { createTestMember, createTestOrganization } from './testClients.js';
import { createTestVehicle } from './testRecords.js';

/** Creates an organization with one administrator, one driver and one vehicle. */
export async function createTestFleet(api, organizationFields) {
  const adminClient = await createTestOrganization(api, organizationFields);
  const driverClient = await createTestMember(adminClient);
  const vehicle = await createTestVehicle(adminClient);
  return { adminClient, driverClient, vehicle };
}
