import importVehicleFile from '../services/vehicleImport/importVehicleFile.js';

export async function importVehicles(request, response) {
  const result = await importVehicleFile(request.app.locals.pool, {
    orgId: request.organization.id,
    fileBytes: request.body ?? Buffer.alloc(0),
    isDryRun: request.validated.query.dry_run,
  });
  response.json(result);
}
