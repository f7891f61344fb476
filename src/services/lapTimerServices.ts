import type { SettingsGroup } from '../core/runtime/settings';
import { subscribeWhile } from '../core/runtime/store';
import { createLapTimer, type LapTimer } from '../core/timing/lapTimer';
import { timingSettingsSchema, type TimingSettings } from '../core/timing/timingSettings';
import type { BaseServices } from './baseServices';

export interface LapTimerServices {
  timingSettings: SettingsGroup<TimingSettings>;
  lapTimer: LapTimer;
}

export function createLapTimerServices(services: BaseServices): LapTimerServices {
  const timingSettings = services.openSettings('timing', timingSettingsSchema);
  const lapTimer = createLapTimer({ clock: services.clock, sampler: services.sampler, settings: timingSettings.store });
  services.addDisposers(
    lapTimer.dispose,
    subscribeWhile(lapTimer.store, ({ runningLap }) => runningLap !== null, services.sessionModeReferences.acquire),
  );
  return { timingSettings, lapTimer };
}
