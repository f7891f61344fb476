import { createStore, type StoreApi } from 'zustand/vanilla';

import { createServices } from '../../src/services/createServices';
import { createBrowserBroadcastPorts } from '../broadcast/browserBroadcastPorts';
import { createBrowserExchangePorts } from '../exchange/browserExchangePorts';
import { generateRide, type GeneratedRide } from '../ride/generateRide';
import { createSimulator, type SimulatedApp } from '../simulator/createSimulator';
import { injectPortFailures, type FailingPort } from '../simulator/failingPorts';
import { GOOD_PHONE_DELIVERY } from '../simulator/fakeLocation';
import { createVirtualClock, followRealTime } from '../simulator/virtualClock';
import { createBrowserTimingPorts } from '../timing/browserTimingPorts';
import { openBrowserStorage, type BrowserStorage } from './browserStorage';
import { runDemo } from './demo';
import { presentSharedItem } from './shareAsDownload';

/** Long enough for the first fix to arrive. */
const WARM_UP_MS = 1000;
/** Fast playback puts the clock ahead of real time. A reload continues from there, so that sessions stay in order. */
const EPOCH_STORAGE_KEY = 'simulatedEpochMs';

export interface DevHost extends SimulatedApp, Pick<BrowserStorage, 'waitForStorageWrites' | 'eraseStorage'> {
  builtInRide: GeneratedRide;
  /** Simulated seconds per real second. */
  playbackSpeed: StoreApi<number>;
  failingPort: StoreApi<FailingPort>;
  runDemo: () => Promise<void>;
}

declare global {
  /** For the browser's console and for browser tests. */
  var devHost: DevHost;
}

/** Unlike a timer, a message is not throttled in a hidden tab or held by a test's fake clock. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

export async function createDevHost(): Promise<DevHost> {
  const { fileStore, database, ...storageControls } = await openBrowserStorage();
  const builtInRide = generateRide();
  const clock = createVirtualClock({
    startEpochMs: Math.max(Date.now() - WARM_UP_MS, Number(sessionStorage.getItem(EPOCH_STORAGE_KEY))),
    utcOffsetMin: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
    yieldToEventLoop,
  });
  addEventListener('pagehide', () => sessionStorage.setItem(EPOCH_STORAGE_KEY, String(clock.getEpochMs())));
  const simulator = createSimulator({
    clock,
    ride: builtInRide.ride,
    gpsDelivery: GOOD_PHONE_DELIVERY,
    fileStore,
    database,
  });
  const updateRotation = (): void =>
    simulator.phone.store.setState({ screenRotationDeg: innerWidth > innerHeight ? 90 : 0 });
  updateRotation();
  addEventListener('resize', updateRotation);
  simulator.phone.onShare((item) => presentSharedItem(fileStore, item));

  const failingPort = createStore<FailingPort>(() => 'none');
  const platform = {
    ...simulator.platform,
    ...createBrowserTimingPorts(simulator),
    ...createBrowserBroadcastPorts(simulator),
    ...createBrowserExchangePorts(),
  };
  const services = createServices(injectPortFailures(platform, failingPort.getState));
  services.recorder.addHook(() => clock.setTimer(simulator.player.startRide, 0));
  await services.phoneGps.requestPermission();
  const releaseSensors = services.sensorReferences.acquire();
  clock.advanceBy(WARM_UP_MS);
  releaseSensors();

  const playbackSpeed = createStore<number>(() => 1);
  // A press gets its own time instead of the last step's.
  addEventListener('pointerdown', followRealTime(clock, playbackSpeed.getState).synchronizeClock, true);
  globalThis.devHost = {
    services,
    simulator,
    builtInRide,
    playbackSpeed,
    failingPort,
    ...storageControls,
    runDemo: () => runDemo({ services, simulator }, builtInRide),
  };
  return globalThis.devHost;
}
