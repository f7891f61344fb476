import { setImmediate } from 'node:timers/promises';

import initSqlJs from 'sql.js';

import { setDemoZero } from '../../../../dev/lean/demoZero';
import { createHeadlessSimulator } from '../../../../dev/node/headlessSimulator';
import { generateRide } from '../../../../dev/ride/generateRide';
import { createRandom } from '../../../../dev/ride/random';
import { createSqlJsDatabase } from '../../../../dev/simulator/sqlJsDatabase';
import { combineSubscriptions } from '../../../../src/core/runtime/subscription';
import { createVolatileFileStore } from '../../../support/powerLoss';
import { createFaults, launchProcess } from './appProcess';
import { assertNothingIsOpen, assertSensorsAreReleased, assertStorageIsConsistent } from './invariants';
import { FAULTS, pickItem, RIDER_ACTIONS } from './scenarioEvents';
import { assertVideosAreKept } from './videoFiles';

const EVENT_COUNT = 30;
const STEP_MS = 100;
const EVENT_GAPS_MS = [0, 0, 0, 30, 130, 470, 1100, 2300, 6700, 11_000];
/** Long enough for automatic timing to find the track. */
const UNDISTURBED_RIDE_MS = 65_000;

const { ride, gate, crossingTimesMs } = generateRide({
  lapCount: 10,
  corners: [
    [150, 0, 40],
    [150, -110, 45],
    [-150, -110, 35],
    [-150, 0, 50],
  ],
});
const fastestLapMs = Math.min(...crossingTimesMs.slice(1).map((timeMs, index) => timeMs - crossingTimesMs[index]));

/** Resolves when the process has not yielded for a few turns of the event loop. */
async function settleTasks({ appProcess }) {
  for (let idleTurnCount = 0; idleTurnCount < 5;) {
    const { yieldCount } = appProcess;
    await setImmediate();
    idleTurnCount = appProcess.yieldCount === yieldCount ? idleTurnCount + 1 : 0;
  }
}

async function openNewDatabase(scenario) {
  scenario.connection?.close();
  scenario.connection = new (await initSqlJs()).Database();
  scenario.database = createSqlJsDatabase(scenario.connection);
  scenario.isDatabaseLost = false;
}

/** Records, independently of the files, how long each recording ran and which laps were pressed. */
function observeRecordings({ appProcess, recordings, simulator }) {
  const { recorder, sampler, lapTimer, sessions, sessionStore } = appProcess.services;
  sessions.onChange(
    (id) => recordings.has(id) && !sessionStore.openSessionIds.has(id) && (recordings.get(id).isClosed = true),
  );
  recorder.addHook(({ session, originMs }) => {
    if (appProcess.killedAtMs !== null) return undefined;
    const recording = { originMs, endMs: originMs, pressTimesMs: [] };
    recordings.set(session.id, recording);
    return combineSubscriptions(
      sampler.displayStore.subscribe(({ timeMs }) => appProcess.killedAtMs === null && (recording.endMs = timeMs)),
      lapTimer.onPress(({ timeMs }) => recording.pressTimesMs.push(timeMs)),
      () => {
        // While neither a timer nor an input runs the app, it cannot write: the loss then counts from its last tick.
        const endMs = appProcess.killedAtMs ?? simulator.clock.getMonotonicMs();
        if (endMs - appProcess.lastStallMs > 2 * STEP_MS) recording.endMs = endMs;
      },
    );
  });
}

async function relaunchApp(scenario) {
  const { appProcess, faults } = scenario;
  if (appProcess !== undefined) {
    appProcess.killProcess();
    scenario.closeConsole();
    appProcess.services.dispose();
    await settleTasks(scenario);
    // Discards the transaction that the kill interrupted, if there is one.
    scenario.connection.run('SAVEPOINT killed; ROLLBACK');
  }
  if (scenario.isPowerLost) {
    scenario.isPowerLost = false;
    scenario.losePower(scenario.random.drawUniform() < 0.5);
    for (const recording of scenario.recordings.values()) recording.isPowerLost ||= !recording.isClosed;
  }
  if (scenario.isDatabaseLost) await openNewDatabase(scenario);
  // A launch that fails shows an error screen and starts no service, so faults begin once the services exist.
  const { databaseErrorProbability } = faults;
  const storageState = scenario.simulator.storage.store.getState();
  faults.databaseErrorProbability = 0;
  scenario.simulator.storage.store.setState({ level: 'ample' });
  scenario.appProcess = launchProcess(scenario);
  scenario.simulator.storage.store.setState(storageState);
  faults.databaseErrorProbability = databaseErrorProbability;
  scenario.closeConsole = scenario.appProcess.services.sensorReferences.acquire();
  observeRecordings(scenario);
}

async function runFor(scenario, durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    scenario.simulator.clock.advanceBy(Math.min(STEP_MS, remainingMs));
    await setImmediate();
    if (scenario.appProcess.killedAtMs !== null) await relaunchApp(scenario);
  }
}

/** The screens show an action's failure. It is a defect only when no injected fault or stated rule explains it. */
async function runRiderAction(scenario, action) {
  const { faults, appProcess } = scenario;
  try {
    await action(scenario, appProcess.services);
  } catch (error) {
    const isSessionDeleted = scenario.deletedIds.some((sessionId) => error.message.includes(sessionId));
    const isExplained = faults.injectedErrorCount > 0 || error.message.startsWith('freeBytes is') || isSessionDeleted;
    if (!isExplained) scenario.unexplainedErrors.push(error);
  }
}

async function runRandomEvent(scenario) {
  const { simulator, random } = scenario;
  const isRiderAction = simulator.phone.lifecycle.getState().isForeground && random.drawUniform() < 0.5;
  const isRecording = scenario.appProcess.services.recorder.store.getState().recording !== null;
  const randomName = pickItem(scenario, Object.keys(isRiderAction ? RIDER_ACTIONS : FAULTS));
  const eventName = isRiderAction && !isRecording && random.drawUniform() < 0.5 ? 'startRecording' : randomName;
  scenario.eventLog.push(`${simulator.clock.getMonotonicMs()} ${eventName}`);
  if (isRiderAction) void runRiderAction(scenario, RIDER_ACTIONS[eventName]);
  else FAULTS[eventName](scenario);
  if (scenario.appProcess.killedAtMs !== null) await relaunchApp(scenario);
  await runFor(scenario, pickItem(scenario, EVENT_GAPS_MS));
}

async function finishScenario(scenario) {
  for (const clearFault of scenario.faultClearers) clearFault();
  await runFor(scenario, STEP_MS);
  Object.assign(scenario.faults, createFaults(), { injectedErrorCount: scenario.faults.injectedErrorCount });
  const { services } = scenario.appProcess;
  services.timingSettings.updateValues({ isAutomaticRecordingEnabled: false });
  services.lapTimer.pressButton('finish');
  services.broadcaster.stopBroadcast();
  services.zeroHold.cancelHold();
  await services.recorder.stopRecording();
  // After a full disk, lap timing holds the sensors until the bike rests.
  scenario.simulator.player.parkBike();
  if (services.atSpeedStore.getState() && services.automaticTiming.isActiveStore.getState())
    await runFor(scenario, 20_000);
  scenario.closeConsole();
  await settleTasks(scenario);
  assertSensorsAreReleased(scenario.simulator);
  services.dispose();
  await settleTasks(scenario);
  assertNothingIsOpen(scenario);

  await relaunchApp(scenario);
  await scenario.appProcess.services.recoveredSessionIds;
  await scenario.appProcess.services.indexUpdater.updateIndex();
  await settleTasks(scenario);
  if (scenario.unexplainedErrors.length > 0) throw scenario.unexplainedErrors[0];
  await assertStorageIsConsistent(scenario);
  await assertVideosAreKept(scenario);
}

/** Rides with the real services while the seed's faults and presses happen, then asserts every invariant. */
export async function assertScenarioInvariants(seed) {
  const random = createRandom(seed);
  const { fileStore, losePower } = createVolatileFileStore();
  const scenario = {
    losePower,
    random,
    gate,
    fastestLapMs,
    faults: createFaults(),
    stopsTimersInBackground: random.drawUniform() < 0.5,
    recordings: new Map(),
    videoFiles: new Map(),
    deletedIds: [],
    faultClearers: [],
    unexplainedErrors: [],
    eventLog: [],
  };
  await openNewDatabase(scenario);
  scenario.simulator = await createHeadlessSimulator({ ride, fileStore, database: scenario.database });
  try {
    await relaunchApp(scenario);
    setDemoZero({ services: scenario.appProcess.services, simulator: scenario.simulator });
    scenario.simulator.player.startRide();
    for (const actionName of ['startRecording', 'connectAdapter', 'connectReceiver', 'startBroadcast', 'enableVideo']) {
      if (actionName === 'startRecording' || random.drawUniform() < 0.3)
        await runRiderAction(scenario, RIDER_ACTIONS[actionName]);
    }
    await runFor(scenario, pickItem(scenario, [0, UNDISTURBED_RIDE_MS]));
    for (let index = 0; index < EVENT_COUNT; index++) await runRandomEvent(scenario);
    await finishScenario(scenario);
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}\nEvents: ${scenario.eventLog.join(', ')}`, { cause: error });
  } finally {
    scenario.connection.close();
  }
}
