import { ConnectionError } from '../api/errors';
import createOfflineCache from './createOfflineCache';

const VEHICLE = { id: 'vehicle-1', unit_number: '104' };

let bodiesByPath;
let textsByFileName;
let offlineCache;

function createPage(items) {
  return { items, next_cursor: null };
}

async function getResponseBody(path) {
  if (!bodiesByPath[path]) {
    throw new ConnectionError('Injected request loss');
  }
  return bodiesByPath[path];
}

async function openCache() {
  const cache = createOfflineCache({
    memberId: 'member-1',
    httpClient: { get: getResponseBody },
    fileStore: {
      readTextFile: async (fileName) => textsByFileName.get(fileName) ?? null,
      writeTextFile: async (fileName, text) => textsByFileName.set(fileName, text),
    },
  });
  await cache.loadData();
  return cache;
}

async function readStoredVehicles() {
  const { store } = await openCache();
  return store.getState().vehicles;
}

beforeEach(async () => {
  bodiesByPath = {
    '/vehicles': createPage([VEHICLE]),
    '/templates': createPage([]),
    '/defects': createPage([]),
  };
  textsByFileName = new Map();
  offlineCache = await openCache();
  await offlineCache.refreshFleet();
});

test('keeps the previous data when one request of an update fails', async () => {
  bodiesByPath['/vehicles'] = createPage([]);
  delete bodiesByPath['/templates'];

  await expect(offlineCache.refreshFleet()).rejects.toThrow(ConnectionError);

  expect(await readStoredVehicles()).toMatchObject([VEHICLE]);
});

test.each([{ status: 'ok' }, { items: [] }])(
  'keeps the previous data when the vehicle list is the foreign JSON %j',
  async (body) => {
    bodiesByPath['/vehicles'] = body;

    await expect(offlineCache.refreshFleet()).rejects.toThrow(ConnectionError);

    expect(await readStoredVehicles()).toMatchObject([VEHICLE]);
  },
);

test('keeps a vehicle whose own download is foreign JSON', async () => {
  bodiesByPath[`/vehicles/${VEHICLE.id}`] = { status: 'ok' };

  await expect(offlineCache.refreshVehicle(VEHICLE.id)).rejects.toThrow(ConnectionError);

  expect(await readStoredVehicles()).toMatchObject([VEHICLE]);
});

test('starts empty when its file is truncated', async () => {
  textsByFileName.set('cache-member-1.json', '{"format_version":1,"vehi');

  expect(await readStoredVehicles()).toEqual([]);
});
