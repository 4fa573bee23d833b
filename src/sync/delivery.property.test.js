import fc from 'fast-check';
import createSimulatedApi from '../../test/support/simulation/createSimulatedApi';
import createSimulatedPhone from '../../test/support/simulation/createSimulatedPhone';
import { ApiError, ConnectionError } from '../api/errors';

const SEED = 396;
const SEQUENCE_COUNT = 1000;
// Each run either consumes a fault or makes progress, so only a stuck record reaches this count.
const MAX_QUEUE_RUN_COUNT = 200;

jest.useFakeTimers();

// A fault replaces one operation. killApp returns a promise that never settles.
const COMMON_FAULTS = {
  none: (operation) => operation(),
  killBefore: (_operation, killApp) => killApp(),
  killAfter(operation, killApp) {
    operation();
    return killApp();
  },
};

const STORAGE_FAULTS = {
  ...COMMON_FAULTS,
  diskError: () => Promise.reject(new Error('Injected disk error')),
};

const NETWORK_FAULTS = {
  ...COMMON_FAULTS,
  lostRequest: () => Promise.reject(new ConnectionError('Injected request loss')),
  lostResponse(operation) {
    operation();
    throw new ConnectionError('Injected response loss');
  },
  serverError: () => Promise.reject(new ApiError(503, { code: 'unavailable' })),
  foreignJson: () => ({ status: 'ok' }),
};

function createFaultNamesArbitrary(faults) {
  const faultName = fc.oneof(fc.constant('none'), fc.constantFrom(...Object.keys(faults)));
  return fc.array(faultName, { maxLength: 80, size: 'max' });
}

const reportsArbitrary = fc.array(fc.nat(3), { minLength: 1, maxLength: 3 }).map((photoCounts) =>
  photoCounts.map((photoCount, reportIndex) => ({
    vehicleId: `vehicle-${reportIndex}`,
    photoUris: Array.from({ length: photoCount }, (_, index) => `photo-${reportIndex}-${index}`),
  })),
);

/** Signs every report and runs the queue until it is empty, launching the app again after each kill. */
async function runSequence({ reports, storageFaultNames, networkFaultNames }) {
  const phone = createSimulatedPhone();
  const api = createSimulatedApi();
  const storageFaults = storageFaultNames.map((name) => STORAGE_FAULTS[name]);
  const networkFaults = networkFaultNames.map((name) => NETWORK_FAULTS[name]);
  const unsignedReports = [...reports];

  async function signReportsAndSend(app) {
    // A kill during Submit can leave the report signed. The driver then sees it as queued.
    const isSigned = ({ vehicle, status }) =>
      vehicle.id === unsignedReports[0]?.vehicleId && status === 'queued';
    if (app.recordStorage.listRecords().some(isSigned)) {
      unsignedReports.shift();
    }

    app.submissionQueue.start();
    while (unsignedReports.length > 0) {
      const draft = await app.signReport(unsignedReports[0]).catch(() => null);
      if (draft) {
        unsignedReports.shift();
        app.submissionQueue.run();
        await app.draftEditor.saveDraft(draft.id, draft.values);
      }
    }
    for (let runCount = 0; runCount < MAX_QUEUE_RUN_COUNT && phone.entries.size > 0; runCount++) {
      await app.submissionQueue.run();
    }
    return 'finished';
  }

  async function runAppProcess() {
    let reportKill;
    const killPromise = new Promise((resolve) => (reportKill = resolve));
    let isKilled = false;

    function killApp() {
      isKilled = true;
      reportKill('killed');
      return new Promise(() => {});
    }

    async function applyNextFault(faults, operation) {
      const applyFault = isKilled
        ? COMMON_FAULTS.killBefore
        : (faults.shift() ?? COMMON_FAULTS.none);
      return applyFault(operation, killApp);
    }

    const launchPromise = phone.launchApp({
      runOperation: (operation) => applyNextFault(storageFaults, operation),
      post: (path, body) => applyNextFault(networkFaults, () => api.handlePost(path, body)),
    });
    const outcome = await Promise.race([killPromise, launchPromise.then(signReportsAndSend)]);
    jest.clearAllTimers();
    return outcome;
  }

  let outcome;
  do {
    outcome = await runAppProcess();
  } while (outcome === 'killed');
  // A launch deletes the files whose deletion failed.
  await phone.launchApp();
  return { phone, api };
}

test('any sequence of failures and restarts stores each report and photo once and leaves no local data', async () => {
  const sequenceArbitrary = fc.record({
    reports: reportsArbitrary,
    storageFaultNames: createFaultNamesArbitrary(STORAGE_FAULTS),
    networkFaultNames: createFaultNamesArbitrary(NETWORK_FAULTS),
  });

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      const { phone, api } = await runSequence(sequence);

      const storedReports = api
        .listReports()
        .sort((first, second) => first.vehicleId.localeCompare(second.vehicleId));
      expect(storedReports).toEqual(sequence.reports);
      expect([...phone.entries.keys(), ...phone.files.keys()]).toEqual([]);
    }),
    { seed: SEED, numRuns: SEQUENCE_COUNT },
  );
});
