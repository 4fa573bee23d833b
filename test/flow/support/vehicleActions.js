// The steps of an administrator on the vehicle screens.

import { formatVehicleName } from '@rigwalk/common';
import { pressButton } from './input';
import { launchApp } from './launchApp';

export async function openVehicleList(adminClient) {
  await launchApp({ signedInAs: adminClient });
  await pressButton('Open menu');
  await pressButton('Vehicles');
}

export async function openVehicleDetail(adminClient, vehicle) {
  await openVehicleList(adminClient);
  await pressButton(formatVehicleName(vehicle));
}
