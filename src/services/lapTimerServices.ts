import type { SettingsGroup } from '../core/runtime/settings';
import { subscribeWhile, type ReadonlyStore } from '../core/runtime/store';
import { createLapTimer, type LapTimer } from '../core/timing/lapTimer';
import { watchAtSpeed } from '../core/timing/live/atSpeed';
import { timingSettingsSchema, type TimingSettings } from '../core/timing/timingSettings';
import type { BaseServices } from './baseServices';

export interface LapTimerServices {
  timingSettings: SettingsGroup<TimingSettings>;
  lapTimer: LapTimer;
  atSpeedStore: ReadonlyStore<boolean>;
}

type Dependencies = Pick<BaseServices, 'openSettings' | 'clock' | 'sampler' | 'addDisposers' | 'sessionModeReferences'>;

export function createLapTimerServices(services: Dependencies): LapTimerServices {
  const timingSettings = services.openSettings('timing', timingSettingsSchema);
  const lapTimer = createLapTimer({ clock: services.clock, sampler: services.sampler, settings: timingSettings.store });
  const atSpeed = watchAtSpeed(services.clock, services.sampler);
  services.addDisposers(
    atSpeed.dispose,
    lapTimer.dispose,
    subscribeWhile(lapTimer.store, ({ runningLap }) => runningLap !== null, services.sessionModeReferences.acquire),
  );
  return { timingSettings, lapTimer, atSpeedStore: atSpeed.store };
}
