import { findExistingVehicles, insertMissingVehicles } from '../../models/vehicleImportModel.js';
import parseVehicleFile from './parseVehicleFile.js';

// An archived vehicle is not in the Vehicles list, so its skipped row needs an explanation.
function createArchivedWarning({ row_number, unit_number }) {
  return {
    row_number,
    message: `Unit number "${unit_number}" belongs to an archived vehicle, so this row is skipped.`,
  };
}

/** Returns the import result. With isDryRun, it reports the same result and writes nothing. */
export default async function importVehicleFile(database, { orgId, fileBytes, isDryRun }) {
  const { columns, vehicles, duplicateCount, errors, warnings } = await parseVehicleFile(fileBytes);

  const existingVehicles = await findExistingVehicles(database, { orgId, vehicles });
  const createdCount = isDryRun
    ? vehicles.length - existingVehicles.length
    : await insertMissingVehicles(database, { orgId, vehicles });

  const archivedWarnings = existingVehicles
    .filter((vehicle) => vehicle.archived)
    .map(createArchivedWarning);
  return {
    created_count: createdCount,
    skipped_count: duplicateCount + vehicles.length - createdCount,
    columns,
    errors,
    warnings: [...warnings, ...archivedWarnings].sort(
      (first, second) => first.row_number - second.row_number,
    ),
  };
}
