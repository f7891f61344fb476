import { createServices } from '../../../../src/services/createServices';
import { createProcessPublisher } from './videoFiles';

const STALLED_TIMER_POLL_MS = 100;

/** Faults that outlive a process. */
export function createFaults() {
  return {
    /** The process is killed during this storage operation from now. */
    operationsUntilKill: Infinity,
    isNextWriteShort: false,
    databaseErrorProbability: 0,
    timersStalledUntilMs: 0,
    injectedErrorCount: 0,
  };
}

function createProcessClock({ simulator, faults, stopsTimersInBackground }, appProcess) {
  const { clock, phone } = simulator;
  appProcess.areTimersStalled = () =>
    clock.getMonotonicMs() < faults.timersStalledUntilMs ||
    (stopsTimersInBackground && !phone.lifecycle.getState().isForeground);
  return {
    ...clock,
    yieldToEventLoop() {
      appProcess.yieldCount++;
      return clock.yieldToEventLoop();
    },
    setTimer(callback, delayMs) {
      let cancelCurrent = clock.setTimer(fireUnlessStalled, delayMs);
      function cancelTimer() {
        appProcess.timers.delete(cancelTimer);
        cancelCurrent();
      }
      function fireUnlessStalled() {
        if (appProcess.areTimersStalled()) {
          appProcess.lastStallMs = clock.getMonotonicMs();
          cancelCurrent = clock.setTimer(fireUnlessStalled, STALLED_TIMER_POLL_MS);
          return;
        }
        appProcess.timers.delete(cancelTimer);
        if (appProcess.killedAtMs === null) callback();
      }
      appProcess.timers.add(cancelTimer);
      return cancelTimer;
    },
  };
}

/** After the kill, every storage call throws, so nothing that the process still runs has an effect. */
function createProcessStorage({ simulator, database, faults, random }, appProcess) {
  const { fileStore } = simulator.platform;

  function throwInjectedError(message) {
    faults.injectedErrorCount++;
    throw new Error(message);
  }

  const guardOperation =
    (runOperation, runPartially = () => undefined) =>
    (...parameters) => {
      if (appProcess.killedAtMs === null && --faults.operationsUntilKill <= 0) {
        runPartially(...parameters);
        appProcess.killProcess();
      }
      if (appProcess.killedAtMs !== null) throwInjectedError('The process was killed');
      return runOperation(...parameters);
    };

  function trackHandle(handle) {
    appProcess.fileHandles.add(handle);
    return { ...handle, close: () => appProcess.fileHandles.delete(handle) };
  }

  function openWriter(filePath) {
    const writer = fileStore.openWriter(filePath);
    const writePrefix = (bytes) => {
      const isDiskFull = simulator.storage.store.getState().level === 'full';
      if (!isDiskFull) writer.writeBytes(bytes.subarray(0, Math.floor(random.drawUniform() * bytes.length)));
    };
    function writeBytes(bytes) {
      if (simulator.storage.store.getState().level === 'full') faults.injectedErrorCount++;
      if (!faults.isNextWriteShort) return writer.writeBytes(bytes);
      faults.isNextWriteShort = false;
      writePrefix(bytes);
      throwInjectedError('Short write');
    }
    return trackHandle({ writeBytes: guardOperation(writeBytes, writePrefix) });
  }

  function openRandomAccess(filePath) {
    const file = fileStore.openRandomAccess(filePath);
    // An overwrite within the first sector is atomic.
    const writePrefix = (offset, bytes) =>
      offset === 0 || file.writeBytesAt(offset, bytes.subarray(0, bytes.length >> 1));
    return trackHandle({ ...file, writeBytesAt: guardOperation(file.writeBytesAt, writePrefix) });
  }

  let isRollingBack = false;
  function executeSql(sql, parameters) {
    const isDiskFull = simulator.storage.store.getState().level === 'full' && /^\s*(INSERT|UPDATE)/.test(sql);
    // SQLite completes a rollback, and the release that follows it, under any of these faults.
    const isInfallible = sql.startsWith('ROLLBACK') || isRollingBack;
    isRollingBack = sql.startsWith('ROLLBACK');
    if (!isInfallible && (isDiskFull || random.drawUniform() < faults.databaseErrorProbability)) {
      throwInjectedError('SQLITE_IOERR');
    }
    return database.executeSql(sql, parameters);
  }

  return {
    database: { executeSql: guardOperation(executeSql) },
    fileStore: {
      ...fileStore,
      openWriter: guardOperation(openWriter),
      openReader: (filePath) => trackHandle(fileStore.openReader(filePath)),
      openRandomAccess,
      syncFile: guardOperation(fileStore.syncFile),
      syncFileAsync: guardOperation(fileStore.syncFileAsync),
      renameFile: guardOperation(fileStore.renameFile),
      deletePath: guardOperation(fileStore.deletePath),
    },
  };
}

/** Starts the app's real services on the scenario's phone, behind ports that inject its faults. */
export function launchProcess(scenario) {
  const { simulator, faults } = scenario;
  const { platform } = simulator;
  const appProcess = {
    killedAtMs: null,
    yieldCount: 0,
    lastStallMs: -Infinity,
    timers: new Set(),
    fileHandles: new Set(),
    subscriptions: new Set(),
    killProcess() {
      appProcess.killedAtMs ??= simulator.clock.getMonotonicMs();
      faults.operationsUntilKill = Infinity;
    },
  };
  const trackSubscription = (subscribe) => (listener) => {
    const unsubscribe = subscribe(listener);
    appProcess.subscriptions.add(unsubscribe);
    return () => appProcess.subscriptions.delete(unsubscribe) && unsubscribe();
  };
  const storage = createProcessStorage(scenario, appProcess);
  appProcess.services = createServices({
    ...platform,
    ...storage,
    streamPublisher: createProcessPublisher(scenario, appProcess, storage.fileStore),
    createId: () => scenario.random.drawUniform().toString(16).slice(2, 12),
    clock: createProcessClock(scenario, appProcess),
    lifecycle: { ...platform.lifecycle, subscribe: trackSubscription(platform.lifecycle.subscribe) },
    powerMonitor: { watchStatus: trackSubscription(platform.powerMonitor.watchStatus) },
  });
  return appProcess;
}
