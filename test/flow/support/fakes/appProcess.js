// All launches in a test file share one JavaScript runtime. Native calls therefore record which
// launch made them, so that a terminated app cannot continue.

let currentProcess = { isRunning: false };

export function startAppProcess() {
  if (currentProcess.isRunning) {
    throw new Error('The app is already running. Call terminateApp or switchToNewPhone first.');
  }
  currentProcess = { isRunning: true };
}

export function killAppProcess() {
  currentProcess.isRunning = false;
}

export function getAppProcess() {
  return currentProcess;
}

/** Runs operation in a later task. The promise never settles once the calling app is terminated. */
export function runNativeCall(operation) {
  const callerProcess = currentProcess;
  const ifRunning = (callback) => (value) => callerProcess.isRunning && callback(value);

  return new Promise((resolve, reject) => {
    new Promise(setImmediate)
      .then(ifRunning(operation))
      .then(ifRunning(resolve), ifRunning(reject));
  });
}

/** Returns an asynchronous native method that calls implementation through runNativeCall. */
export function createNativeMethod(implementation) {
  return (...parameters) => runNativeCall(() => implementation(...parameters));
}
