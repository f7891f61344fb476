import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { nameFileInErrors } from '../../companion/commandLine';
import type { Ride } from '../../src/core/formats/ride';
import type { Session } from '../../src/core/recording/session';
import { createServices } from '../../src/services/createServices';
import { streamExtension, type StreamOptions } from '../broadcast/streamExtension';
import { obdExtension, type ObdOptions } from '../devices/obdExtension';
import { leanExtension, type LeanOptions } from '../lean/leanExtension';
import { copyOutputFile, openDirectoryStorage, saveSharedFile } from '../node/directoryStorage';
import { createHeadlessSimulator } from '../node/headlessSimulator';
import type { SimulatedApp } from '../simulator/createSimulator';
import { NATIVE_GPS_DELIVERY, PHONE_GPS_DELIVERY, type GpsDelivery } from '../simulator/fakeLocation';
import { followRealTime } from '../simulator/virtualClock';
import { gateExtension, type GateOptions } from '../timing/gateExtension';
import { pressExtension, type PressOptions } from '../timing/pressExtension';
import type { SimulateExtension } from './extension';

const MS_PER_HOUR = 3_600_000;

export interface SimulateOptions extends LeanOptions, GateOptions, PressOptions, ObdOptions, StreamOptions {
  /** Defaults to the built-in ride, which repeats until `durationS`. */
  ride?: Ride;
  /** The file that STOP shares. */
  output: string;
  /** The file as it was recorded. */
  liveOutput?: string;
  /** Defaults to a temporary directory. */
  storage?: string;
  durationS?: number;
  gpsRateHz?: number;
  gpsLatencyMs?: number;
}

export const SIMULATE_EXTENSIONS: SimulateExtension<SimulateOptions>[] = [
  leanExtension,
  gateExtension,
  pressExtension,
  obdExtension,
  streamExtension,
];

function selectGpsDelivery({ ride, gpsRateHz, gpsLatencyMs }: SimulateOptions): GpsDelivery {
  return {
    ...(ride === undefined ? PHONE_GPS_DELIVERY : NATIVE_GPS_DELIVERY),
    ...(gpsRateHz !== undefined && { rateHz: gpsRateHz, jitterMs: 0 }),
    ...(gpsLatencyMs !== undefined && { latencyMs: gpsLatencyMs, jitterMs: 0 }),
  };
}

/** Recovers the storage, and sets the wall clock to a whole hour after its sessions. */
async function skipPastSessions({ services, simulator: { clock } }: SimulatedApp): Promise<void> {
  await services.recoveredSessionIds;
  await services.indexUpdater.updateIndex();
  const endedAt = services.sessions.listSessions(1).at(0)?.endedAt;
  if (endedAt)
    clock.stepWallClock(
      Math.max(0, Math.ceil((Date.parse(endedAt) + 1 - clock.getEpochMs()) / MS_PER_HOUR) * MS_PER_HOUR),
    );
}

async function recordRide(
  { services, simulator }: SimulatedApp,
  options: SimulateOptions,
  isRealTime: boolean,
): Promise<Session> {
  const { clock, player } = simulator;
  const rideTimesMs = player.store.getState().ride.t_ms;
  const durationMs = options.durationS === undefined ? rideTimesMs[rideTimesMs.length - 1] : options.durationS * 1000;
  // After its last row, a real ride has no more data, and the built-in one starts again.
  const handleRideEnd = options.ride === undefined ? () => clock.setTimer(player.startRide, 1000) : player.dispose;
  player.store.subscribe(({ isRiding }) => isRiding || handleRideEnd());

  // With the sensors already running, the first block holds the ride's first row.
  const releaseSensors = services.sensorReferences.acquire();
  player.startRide();
  services.recorder.startRecording();
  releaseSensors();
  const stoppedSession = new Promise<Session | null>((resolve) => {
    clock.setTimer(() => resolve(services.recorder.stopRecording()), durationMs);
  });
  if (!isRealTime) await clock.runFor(Math.ceil(durationMs) + 1);
  const session = await stoppedSession;
  if (session === null) throw new Error(`${options.storage ?? tmpdir()}: the recording could not be written`);
  return session;
}

/** Records a ride through the app's own services. `observeApp` runs just before REC. */
export async function simulateRide(options: SimulateOptions, observeApp?: (app: SimulatedApp) => void): Promise<void> {
  const directoryPath = options.storage ?? mkdtempSync(path.join(tmpdir(), 'trackside-simulate-'));
  const disposers = options.storage === undefined ? [() => rmSync(directoryPath, { recursive: true })] : [];
  try {
    const { closeStorage, ...storage } = await nameFileInErrors(directoryPath, () =>
      openDirectoryStorage(directoryPath),
    );
    disposers.unshift(closeStorage);
    const simulator = await createHeadlessSimulator({
      ride: options.ride,
      gpsDelivery: selectGpsDelivery(options),
      ...storage,
    });
    const platform = { ...simulator.platform };
    for (const { createPorts } of SIMULATE_EXTENSIONS) Object.assign(platform, await createPorts?.(options, simulator));
    const app = { simulator, services: createServices(platform) };
    disposers.unshift(app.services.dispose);
    await skipPastSessions(app);
    await app.services.phoneGps.requestPermission();
    const isRealTime = SIMULATE_EXTENSIONS.some(({ needsRealTime }) => needsRealTime?.(options));
    if (isRealTime) disposers.unshift(followRealTime(simulator.clock).stop);

    for (const { prepareRun } of SIMULATE_EXTENSIONS) await prepareRun?.(options, app);
    observeApp?.(app);
    const session = await recordRide(app, options, isRealTime);
    for (const { editSession } of SIMULATE_EXTENSIONS) await editSession?.(options, app, session.id);
    const { shareWhole } = await app.services.sessionExporter.prepareShare(session, 'srt');
    await saveSharedFile(simulator.phone, shareWhole, { directoryPath, outputPath: options.output });
    if (options.liveOutput !== undefined)
      await copyOutputFile(path.join(directoryPath, session.filePath), options.liveOutput);
    await app.services.indexUpdater.updateIndex();
    for (const { finishRun } of SIMULATE_EXTENSIONS) await finishRun?.(options, app);
  } finally {
    for (const dispose of disposers) dispose();
  }
}
