import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { listDefects } from '../api/defectApi';
import { ConnectionError } from '../api/errors';
import { listInspections } from '../api/inspectionApi';
import listAllItems, { getPageItems } from '../api/listAllItems';
import { listTemplates } from '../api/templateApi';
import { getVehicle, listVehicles } from '../api/vehicleApi';
import applyInspection, { RECENT_INSPECTION_COUNT } from './applyInspection';

const FILE_NAME_PREFIX = 'cache-';

const EMPTY_DATA = {
  format_version: 1,
  updated_at: null,
  vehicles: [],
  templates: [],
  defects: [],
  recent_inspections: [],
};

export async function deleteOfflineCacheFiles(fileStore) {
  const fileNames = await fileStore.listFileNames();
  for (const fileName of fileNames.filter((name) => name.startsWith(FILE_NAME_PREFIX))) {
    await fileStore.deleteFile(fileName);
  }
}

/** cached_at is when the vehicle's mileage and defects were downloaded. */
function createCachedVehicle(vehicle, cached_at) {
  const { id, unit_number, make, model, year, vin, plate, vehicle_type, current_mileage } = vehicle;
  return {
    id,
    unit_number,
    make,
    model,
    year,
    vin,
    plate,
    vehicle_type,
    current_mileage,
    cached_at,
  };
}

/** What one member needs to inspect offline, in one file that is replaced as a whole. */
export default function createOfflineCache({ memberId, httpClient, fileStore }) {
  const store = createStore(() => EMPTY_DATA);
  const fileName = `${FILE_NAME_PREFIX}${memberId}.json`;
  const downloadMutex = new Mutex();
  let inspectionsAddedDuringDownload = [];

  async function loadData() {
    try {
      store.setState(JSON.parse(await fileStore.readTextFile(fileName)) ?? EMPTY_DATA);
    } catch {
      // A power loss can truncate the file. The next download replaces it.
    }
  }

  async function saveData(data) {
    store.setState(data);
    await fileStore.writeTextFile(fileName, JSON.stringify(data));
  }

  /** Saves nothing until downloadChanges has finished, so an interruption keeps the previous data. */
  function refreshData(downloadChanges) {
    return downloadMutex.runExclusive(async () => {
      inspectionsAddedDuringDownload = [];
      const changes = await downloadChanges();
      const data = { ...store.getState(), ...changes };
      await saveData(inspectionsAddedDuringDownload.reduce(applyInspection, data));
    });
  }

  function refreshFleet() {
    return refreshData(async () => {
      const updatedAt = new Date().toISOString();
      const [vehicles, templates, defects] = await Promise.all(
        [listVehicles, listTemplates, listDefects].map((listPage) =>
          listAllItems(httpClient, listPage),
        ),
      );
      return {
        updated_at: updatedAt,
        vehicles: vehicles.map((vehicle) => createCachedVehicle(vehicle, updatedAt)),
        templates,
        defects,
      };
    });
  }

  function refreshVehicle(vehicleId) {
    return refreshData(async () => {
      const [vehicle, vehicleDefects] = await Promise.all([
        getVehicle(httpClient, vehicleId),
        listAllItems(httpClient, listDefects, { vehicle: vehicleId }),
      ]);
      if (vehicle.id !== vehicleId) {
        throw new ConnectionError(`/vehicles/${vehicleId} did not return that vehicle`);
      }
      const cachedVehicle = createCachedVehicle(vehicle, new Date().toISOString());
      const { vehicles, defects } = store.getState();
      return {
        vehicles: vehicles.map((other) => (other.id === vehicleId ? cachedVehicle : other)),
        defects: [
          ...defects.filter((defect) => defect.vehicle_id !== vehicleId),
          ...vehicleDefects,
        ],
      };
    });
  }

  function refreshRecentInspections() {
    return refreshData(async () => {
      const page = await listInspections(httpClient, {
        driver: memberId,
        limit: RECENT_INSPECTION_COUNT,
      });
      return { recent_inspections: getPageItems(page) };
    });
  }

  /** Takes a record that the server has just stored for this member. */
  async function addInspection(inspection) {
    inspectionsAddedDuringDownload.push(inspection);
    // A full disk must not keep a delivered report in the queue.
    await saveData(applyInspection(store.getState(), inspection)).catch(() => {});
  }

  return { store, loadData, refreshFleet, refreshVehicle, refreshRecentInspections, addInspection };
}
