// Samples of what each format version stores. Never edit one: add a sample for a new version.

import { inspectionSubmissionSchema } from '@rigwalk/common';
import createSimulatedApi from '../../test/support/simulation/createSimulatedApi';
import createSimulatedPhone, {
  SIMULATED_MEMBER,
} from '../../test/support/simulation/createSimulatedPhone';
import createOfflineCache from './createOfflineCache';
import createSessionManager from './createSessionManager';

const VERSION_1_ITEM_ID = '00000000-0000-4000-8000-000000000004';
const VERSION_1_PHOTO_FILE_NAME = `photo-${SIMULATED_MEMBER.id}-1.jpg`;
const VERSION_1_RECORD = {
  format_version: 1,
  id: '00000000-0000-4000-8000-000000000001',
  status: 'queued',
  member: SIMULATED_MEMBER,
  vehicle: {
    id: '00000000-0000-4000-8000-000000000002',
    unit_number: '104',
    vehicle_type: 'van',
    current_mileage: 120000,
  },
  template: { id: '00000000-0000-4000-8000-000000000003', version: 1 },
  type: 'pre_trip',
  started_at: '2027-01-05T12:00:00.000Z',
  submitted_at: '2027-01-05T12:05:00.000Z',
  values: {
    acknowledged_defect_ids: [],
    odometer: '120,450',
    fuel_level: 'Q3',
    checklist_items: [
      {
        id: VERSION_1_ITEM_ID,
        template_item_id: '00000000-0000-4000-8000-000000000005',
        section: 'Cab',
        item_label: 'Horn',
        required: true,
        result: 'defect',
        note: 'No sound',
        duplicate_of_defect_id: null,
      },
    ],
    additional_items: [],
    remarks: '',
    signature_name: 'Dana Driver',
    signature_confirmed: true,
  },
  photos: { [VERSION_1_ITEM_ID]: { file_name: VERSION_1_PHOTO_FILE_NAME, status: 'pending' } },
  photo_picker_item_id: null,
  is_report_stored: false,
  failure_message: null,
};

const VERSION_1_TOKENS = { access_token: 'access-token', refresh_token: 'refresh-token' };

const VERSION_1_ACCOUNT = {
  format_version: 1,
  member: { ...SIMULATED_MEMBER, role: 'driver', active: true },
  organization: { name: 'Test Freight', time_zone: 'America/Chicago', usdot_number: null },
};

const VERSION_1_CACHE = {
  format_version: 1,
  updated_at: '2027-01-05T11:00:00.000Z',
  vehicles: [{ ...VERSION_1_RECORD.vehicle, make: 'Ford', cached_at: '2027-01-05T11:00:00.000Z' }],
  templates: [
    {
      ...VERSION_1_RECORD.template,
      name: 'Van checklist',
      items: [{ section: 'Cab', label: 'Horn', required: true }],
    },
  ],
  defects: [{ id: VERSION_1_ITEM_ID, vehicle_id: VERSION_1_RECORD.vehicle.id, status: 'open' }],
  recent_inspections: [{ id: VERSION_1_RECORD.id, unit_number: '104', status: 'submitted' }],
};

test('restores the session of an account of format version 1', async () => {
  const { member, organization } = VERSION_1_ACCOUNT;
  const entries = new Map([['account', JSON.stringify(VERSION_1_ACCOUNT)]]);
  const { store, restoreSession } = createSessionManager({
    storage: { getItem: async (key) => entries.get(key) },
    tokenStore: { readTokens: async () => VERSION_1_TOKENS },
  });

  await restoreSession();

  expect(store.getState()).toMatchObject({ member, organization });
});

test('loads an offline cache of format version 1', async () => {
  const { format_version, ...expectedData } = VERSION_1_CACHE;
  const files = new Map([[`cache-${SIMULATED_MEMBER.id}.json`, JSON.stringify(VERSION_1_CACHE)]]);
  const { store, loadData } = createOfflineCache({
    memberId: SIMULATED_MEMBER.id,
    fileStore: { readTextFile: async (fileName) => files.get(fileName) },
  });

  await loadData();

  expect(store.getState()).toMatchObject(expectedData);
});

test('delivers a queued record of format version 1 with its photo', async () => {
  const api = createSimulatedApi();
  const phone = createSimulatedPhone();
  phone.entries.set(`inspection/${VERSION_1_RECORD.id}`, JSON.stringify(VERSION_1_RECORD));
  phone.files.set(VERSION_1_PHOTO_FILE_NAME, 'photo content');
  const { submissionQueue } = await phone.launchApp({ post: api.handlePost });

  submissionQueue.start();
  await submissionQueue.run();
  submissionQueue.stop();

  expect(inspectionSubmissionSchema.parse(api.listSubmissions()[0])).toMatchObject({
    odometer: 120450,
    item_results: [{ result: 'defect', note: 'No sound', has_photo: true }],
  });
  expect(api.listReports()[0].photoUris).toEqual(['photo content']);
});
