import { PHONE_GPS_DELIVERY } from '../simulator/locationStandIn';
import type { DevHost } from './devHost';

const DEMO_LAP_COUNT = 3;
const TIME_INTO_NEXT_LAP_MS = 12_000;
const FAST_FORWARD_STEP_MS = 4000;

/** Records the built-in ride, and fast-forwards until three laps are complete. */
export async function runDemo({ services, simulator, builtInRide, playbackSpeed }: DevHost): Promise<void> {
  const { clock, player, location } = simulator;
  await services.recorder.stopRecording();
  services.lapTimer.pressButton('finish');
  playbackSpeed.setState(1);
  location.store.setState(PHONE_GPS_DELIVERY);
  player.loadRide(builtInRide.ride);
  services.recorder.startRecording();
  const endMs = clock.getMonotonicMs() + builtInRide.crossingTimesMs[DEMO_LAP_COUNT] + TIME_INTO_NEXT_LAP_MS;
  builtInRide.crossingTimesMs.slice(0, DEMO_LAP_COUNT + 1).forEach((crossingMs, index) => {
    clock.setTimer(() => services.lapTimer.pressButton(index === 0 ? 'start' : 'lap'), crossingMs);
  });
  while (clock.getMonotonicMs() < endMs) {
    clock.advanceBy(Math.ceil(Math.min(FAST_FORWARD_STEP_MS, endMs - clock.getMonotonicMs())));
    await clock.yieldToEventLoop();
  }
}
