import { randomUUID } from 'node:crypto';
import createDraftEditor from '../../../src/sync/createDraftEditor.js';
import createRecordSender from '../../../src/sync/createRecordSender.js';
import createRecordStorage from '../../../src/sync/createRecordStorage.js';
import createSubmissionQueue from '../../../src/sync/createSubmissionQueue.js';

export const SIMULATED_MEMBER = {
  id: randomUUID(),
  email: 'dana@example.test',
  display_name: 'Dana Driver',
};

const TEMPLATE = {
  id: 'template-1',
  version: 1,
  items: ['Horn', 'Tires', 'Mirrors'].map((label) => ({
    id: label,
    section: 'Cab',
    label,
    required: true,
  })),
};

/** A photo's content is its source URI, so a test can tell which photo reached the server. */
function createDeviceAdapters({ entries, files, runOperation }) {
  return {
    storage: {
      getAllKeys: async () => [...entries.keys()],
      multiGet: async (keys) => keys.map((key) => [key, entries.get(key)]),
      setItem: (key, value) => runOperation(() => entries.set(key, value)),
      removeItem: (key) => runOperation(() => entries.delete(key)),
    },
    fileStore: {
      listFileNames: async () => [...files.keys()],
      hasFile: (fileName) => runOperation(() => files.has(fileName)),
      createUploadPart: (fileName) => runOperation(() => files.get(fileName)),
      moveIntoStore: (sourceUri, fileName) => runOperation(() => files.set(fileName, sourceUri)),
      deleteFile: (fileName) => runOperation(() => files.delete(fileName)),
      deleteTemporaryFile: () => runOperation(() => {}),
    },
  };
}

/** Runs the real sync modules on in-memory storage, which persists between launches. */
export default function createSimulatedPhone() {
  const entries = new Map();
  const files = new Map();

  /** post is the HTTP client's method. runOperation wraps each storage operation. */
  async function launchApp({ post, runOperation = async (operation) => operation() } = {}) {
    const { storage, fileStore } = createDeviceAdapters({ entries, files, runOperation });
    const recordStorage = createRecordStorage({
      memberId: SIMULATED_MEMBER.id,
      storage,
      fileStore,
    });
    const resizePhoto = (sourceUri) => runOperation(() => sourceUri);
    const draftEditor = createDraftEditor({
      recordStorage,
      fileStore,
      resizePhoto,
      createId: randomUUID,
    });
    const recordSender = createRecordSender({
      httpClient: { post },
      recordStorage,
      fileStore,
      onReportStored() {},
      onPhotoSettled() {},
    });

    function startDraft(vehicleId) {
      return draftEditor.startDraft({
        member: SIMULATED_MEMBER,
        vehicle: { id: vehicleId },
        template: TEMPLATE,
        type: 'pre_trip',
      });
    }

    /** Continues or starts the vehicle's draft, signs it and resolves to the unsigned draft. */
    async function signReport({ vehicleId, photoUris = [] }) {
      const existingDraft = recordStorage
        .listRecords()
        .find(({ vehicle }) => vehicle.id === vehicleId);
      const draft = existingDraft ?? recordStorage.getRecord(await startDraft(vehicleId));
      const items = draft.values.checklist_items.map((item) => ({ ...item, result: 'pass' }));

      for (const [index, photoUri] of photoUris.entries()) {
        await draftEditor.attachPhoto(draft.id, items[index].id, photoUri);
      }
      await draftEditor.signDraft(draft.id, { ...draft.values, checklist_items: items });
      return draft;
    }

    await recordStorage.loadRecords();
    const submissionQueue = createSubmissionQueue({ recordStorage, recordSender });
    return { recordStorage, draftEditor, submissionQueue, startDraft, signReport };
  }

  return { entries, files, launchApp };
}
