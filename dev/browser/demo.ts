import { connectFastAdapter } from '../devices/deviceFakes';
import { setDemoZero } from '../lean/demoZero';
import type { GeneratedRide } from '../ride/generateRide';
import type { SimulatedApp } from '../simulator/createSimulator';
import { GOOD_PHONE_DELIVERY } from '../simulator/fakeLocation';

const DEMO_LAP_COUNT = 3;
const TIME_INTO_NEXT_LAP_MS = 30_000;
const FAST_FORWARD_STEP_MS = 4000;

/** Zeroes lean, connects an adapter, records the built-in ride, and fast-forwards until three laps are complete. */
export async function runDemo(app: SimulatedApp, builtInRide: GeneratedRide): Promise<void> {
  const { services } = app;
  const { clock, player, location } = app.simulator;
  await services.recorder.stopRecording();
  services.lapTimer.pressButton('finish');
  // A ride CSV sets its own rate. Otherwise the panel's choice of phone stays.
  if (location.store.getState().rateHz === null) location.store.setState(GOOD_PHONE_DELIVERY);
  player.loadRide(builtInRide.ride);
  setDemoZero(app);
  connectFastAdapter(services);
  services.recorder.startRecording();
  const endMs = clock.getMonotonicMs() + builtInRide.crossingTimesMs[DEMO_LAP_COUNT] + TIME_INTO_NEXT_LAP_MS;
  while (clock.getMonotonicMs() < endMs) {
    clock.advanceBy(Math.ceil(Math.min(FAST_FORWARD_STEP_MS, endMs - clock.getMonotonicMs())) - 1);
    // Also waits for the video encoder.
    await clock.runFor(1);
  }
}
