import { connectFastAdapter, connectGpsReceiver } from '../../../../dev/devices/deviceFakes';
import { UPLINKS_BPS } from '../../../../dev/broadcast/streamConditions';
import { createByteReader, readWholeFile } from '../../../../src/core/runtime/fileStore';

export const STREAM_KEY = 'secret-stream-key';

const IMPORTED_FILE = new TextEncoder().encode(
  ['t_ms,latitude_deg,longitude_deg,speed_mps', '0,10,20,11', '1000,10.0001,20,11', '2000,10.0002,20,11', ''].join(
    '\n',
  ),
);

export function pickItem({ random }, items) {
  return items[Math.floor(random.drawUniform() * items.length)];
}

/** Sets a fault now, and clears it after a random time. */
function injectTemporarily(scenario, setFault, faultyValues, nominalValue) {
  setFault(pickItem(scenario, faultyValues));
  scenario.faultClearers.push(() => setFault(nominalValue));
  const durationMs = pickItem(scenario, [200, 1500, 4000, 12_000, 70_000]) * scenario.random.drawUniform();
  scenario.simulator.clock.setTimer(() => setFault(nominalValue), Math.round(durationMs));
}

const createStoreFault = (getStore, faultyValues, nominalValue) => (scenario) =>
  injectTemporarily(scenario, getStore(scenario.simulator).setState, faultyValues, nominalValue);

/** Runs `action` on a random session that the screens would offer it for. */
const createSessionAction = (action) => (scenario, services) => {
  const session = pickItem(
    scenario,
    services.sessions.listSessions(10).filter(({ id }) => !services.sessionStore.openSessionIds.has(id)),
  );
  return session && action(session, services, scenario);
};

async function toggleRecording(_scenario, { recorder, sessionExporter }) {
  if (recorder.store.getState().recording === null) return recorder.startRecording();
  const session = await recorder.stopRecording();
  if (session !== null) await (await sessionExporter.prepareShare(session, 'srt')).shareWhole();
}

const pressLapButton = (scenario, { lapTimer }) =>
  lapTimer.pressButton(pickItem(scenario, ['start', 'lap', 'lap', 'lap', 'finish']));

/** What a rider can do while the app is in the foreground. */
export const RIDER_ACTIONS = {
  toggleRecording,
  pressLapButton,
  pressRapidly: (scenario, services) =>
    Promise.all(
      Array.from({ length: 6 }, () => pickItem(scenario, [toggleRecording, pressLapButton])(scenario, services)),
    ),
  startRecording: (_scenario, { recorder }) => recorder.startRecording(),
  markFlash: (_scenario, { recorder }) => recorder.markFlash(),
  holdZero: (_scenario, { zeroHold }) => zeroHold.startHold(() => undefined),
  connectAdapter: (_scenario, services) => connectFastAdapter(services),
  connectReceiver: (_scenario, services) => connectGpsReceiver(services),
  startBroadcast: (_scenario, { broadcaster }) =>
    broadcaster.startBroadcast({ ingestUrl: 'rtmp://127.0.0.1/live', streamKey: STREAM_KEY }),
  stopBroadcast: (_scenario, { broadcaster }) => broadcaster.stopBroadcast(),
  enableVideo: (_scenario, { videoSettings }) => videoSettings.updateValues({ isVideoRecorded: true }),
  enableStreamCopy: (_scenario, { videoSettings }) => videoSettings.updateValues({ isStreamCopyKept: true }),
  shareVideo: createSessionAction(async ({ id }, { videoLibrary }, { recordings }) => {
    const [part] = await videoLibrary.loadParts(id);
    if (part === undefined || recordings.get(id)?.isVideoDeleted) return;
    await videoLibrary.exportClip({ sessionId: id, part, range: part, name: 'Clip', target: 'shareSheet' });
  }),
  deleteVideo: createSessionAction(({ id }, { videoLibrary }, { recordings }) => {
    Object.assign(recordings.get(id) ?? {}, { isVideoDeleted: true });
    return videoLibrary.deleteVideo(id);
  }),
  enableRawLog: (_scenario, { rawLogSettings }) => rawLogSettings.updateValues({ isEnabled: true }),
  enableAutomaticRecording: (_scenario, { timingSettings }) =>
    timingSettings.updateValues({ isAutomaticRecordingEnabled: true }),
  async importFile({ simulator }, { documentPicker, sessionImporter }) {
    simulator.exchange.offerDocument('friend.csv', IMPORTED_FILE);
    const [result] = await sessionImporter.importDocuments(await documentPicker.pickDocuments());
    if (result.status === 'failed') throw result.error;
  },
  exportSession: createSessionAction(async (session, { sessionExporter }) =>
    (await sessionExporter.prepareShare(session, 'csv')).shareWhole(),
  ),
  deleteSession: createSessionAction(({ id }, { sessionLibrary }, { recordings, deletedIds }) => {
    deletedIds.push(id);
    recordings.delete(id);
    return sessionLibrary.deleteSession(id);
  }),
  excludeLap: createSessionAction(({ id }, { sessionLibrary }) =>
    sessionLibrary.setLapExclusion(id, { startMs: 20_000, durationMs: 20_000 }, true),
  ),
  selectGpsLaps: createSessionAction(({ id }, { sessionLibrary }) => sessionLibrary.setTimingMethod(id, 'gps')),
  renameSession: createSessionAction(async ({ id }, { sessionLibrary }, { recordings }) => {
    await sessionLibrary.editSession(id, { name: 'Renamed' });
    Object.assign(recordings.get(id) ?? {}, { name: 'Renamed' });
  }),
  moveGate: createSessionAction(
    ({ trackId }, { tracks }, { gate }) => tracks.findTrack(trackId) && tracks.updateTrack(trackId, { gate }),
  ),
  async backUpAndRestore({ simulator }, { backupWriter, backupRestorer }) {
    let bytes;
    const unsubscribe = simulator.phone.onShare(
      ({ filePath }) => filePath.endsWith('.zip') && (bytes = readWholeFile(simulator.platform.fileStore, filePath)),
    );
    await backupWriter.shareBackup().finally(unsubscribe);
    await backupRestorer.restoreBackup({ sizeBytes: bytes.length, openReader: () => createByteReader(bytes) });
  },
};

export const FAULTS = {
  killProcess: ({ appProcess }) => appProcess.killProcess(),
  killDuringStorage: ({ faults, random }) => (faults.operationsUntilKill = Math.ceil(random.drawUniform() * 30)),
  losePower(scenario) {
    scenario.isPowerLost = true;
    scenario.appProcess.killProcess();
  },
  loseDatabase(scenario) {
    scenario.isDatabaseLost = true;
    scenario.appProcess.killProcess();
  },
  shortenWrite: ({ faults }) => (faults.isNextWriteShort = true),
  failDatabase: (scenario) =>
    injectTemporarily(scenario, (probability) => (scenario.faults.databaseErrorProbability = probability), [0.1, 1], 0),
  stallTimers: ({ faults, simulator, random }) =>
    (faults.timersStalledUntilMs = simulator.clock.getMonotonicMs() + random.drawUniform() * 15_000),
  stepWallClock: (scenario) =>
    scenario.simulator.clock.stepWallClock(
      pickItem(scenario, [-86_400_000, -3_600_000, -5000, -900, 900, 60_000, 3_600_000]),
    ),
  changeTimeZone: (scenario) => scenario.simulator.clock.setUtcOffsetMin(pickItem(scenario, [-480, 0, 60, 345])),
  enterBackground: createStoreFault(({ phone }) => phone.lifecycle, [{ isForeground: false }], { isForeground: true }),
  fillDisk: createStoreFault(({ storage }) => storage.store, [{ level: 'low' }, { level: 'full' }], { level: 'ample' }),
  revokeLocation: createStoreFault(
    ({ location }) => location.store,
    [{ permission: 'denied' }, { permission: 'approximate' }],
    { permission: 'granted' },
  ),
  loseGps: createStoreFault(({ location }) => location.store, [{ hasFix: false }], { hasFix: true }),
  loseSensors: createStoreFault(({ motion }) => motion.store, [{ hasSensorData: false }], { hasSensorData: true }),
  loseBluetooth: createStoreFault(({ devices }) => devices.ble.stateStore, ['off', 'denied'], 'on'),
  loseAdapter: createStoreFault(({ devices }) => devices.adapterPower, [false], true),
  loseIgnition: createStoreFault(({ devices }) => devices.ignition, [false], true),
  loseReceiver: createStoreFault(({ devices }) => devices.receiverPower, [false], true),
  disturbStream: createStoreFault(
    ({ broadcast }) => broadcast.conditions,
    [{ isNetworkLost: true }, { uplinkBps: UPLINKS_BPS.weak }, { isCameraInUse: true }, { isCameraGranted: false }],
    { isNetworkLost: false, uplinkBps: UPLINKS_BPS.good, isCameraInUse: false, isCameraGranted: true },
  ),
  failVideoEncoder: createStoreFault(({ broadcast }) => broadcast.conditions, [{ isFileEncoderFailing: true }], {
    isFileEncoderFailing: false,
  }),
  limitPower: createStoreFault(
    ({ phone }) => phone.power,
    [{ thermalState: 'serious' }, { thermalState: 'critical' }, { batteryLevel: 0.04 }],
    { thermalState: 'nominal', batteryLevel: 0.9 },
  ),
};
