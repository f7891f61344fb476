import { mkdtempSync, rmSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { nameFileInErrors } from '../../companion/commandLine';
import { writeAtomically } from '../../companion/files/outputFile';
import type { Ride } from '../../src/core/formats/ride';
import type { Session } from '../../src/core/recording/session';
import { createServices } from '../../src/services/createServices';
import { streamExtension, type StreamOptions } from '../broadcast/streamExtension';
import { obdExtension, type ObdOptions } from '../devices/obdExtension';
import { leanExtension, type LeanOptions } from '../lean/leanExtension';
import { createHeadlessSimulator } from '../node/headlessSimulator';
import { createNodeFileStore } from '../node/nodeFileStore';
import type { SimulatedApp } from '../simulator/createSimulator';
import { NATIVE_GPS_DELIVERY, PHONE_GPS_DELIVERY, type GpsDelivery } from '../simulator/fakeLocation';
import { followRealTime } from '../simulator/virtualClock';
import { gateExtension, type GateOptions } from '../timing/gateExtension';
import type { SimulateExtension } from './extension';

export interface SimulateOptions extends LeanOptions, GateOptions, ObdOptions, StreamOptions {
  /** Defaults to the built-in ride, which repeats until `durationS`. */
  ride?: Ride;
  output: string;
  durationS?: number;
  gpsRateHz?: number;
  gpsLatencyMs?: number;
}

export const SIMULATE_EXTENSIONS: SimulateExtension<SimulateOptions>[] = [
  leanExtension,
  gateExtension,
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
  if (session === null) throw new Error(`${tmpdir()}: the recording could not be written`);
  return session;
}

/** Records a ride through the app's own services. `observeApp` runs just before REC. */
export async function simulateRide(options: SimulateOptions, observeApp?: (app: SimulatedApp) => void): Promise<void> {
  const storageDirectory = mkdtempSync(path.join(tmpdir(), 'trackside-simulate-'));
  const disposers = [() => rmSync(storageDirectory, { recursive: true })];
  try {
    const simulator = await createHeadlessSimulator({
      ride: options.ride,
      gpsDelivery: selectGpsDelivery(options),
      fileStore: createNodeFileStore(storageDirectory),
    });
    const platform = { ...simulator.platform };
    for (const { createPorts } of SIMULATE_EXTENSIONS) Object.assign(platform, await createPorts?.(options, simulator));
    const app = { simulator, services: createServices(platform) };
    disposers.unshift(app.services.dispose);
    await app.services.phoneGps.requestPermission();
    const isRealTime = SIMULATE_EXTENSIONS.some(({ needsRealTime }) => needsRealTime?.(options));
    if (isRealTime) disposers.unshift(followRealTime(simulator.clock).stop);

    for (const { prepareRun } of SIMULATE_EXTENSIONS) await prepareRun?.(options, app);
    observeApp?.(app);
    const { filePath } = await recordRide(app, options, isRealTime);
    await nameFileInErrors(options.output, () =>
      writeAtomically(options.output, (temporaryPath) =>
        copyFile(path.join(storageDirectory, filePath), temporaryPath),
      ),
    );
    for (const { finishRun } of SIMULATE_EXTENSIONS) await finishRun?.(options, app);
  } finally {
    for (const dispose of disposers) dispose();
  }
}
