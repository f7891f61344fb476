import { createBaseServices, type BasePorts } from './baseServices';
import { createBroadcastServices, type BroadcastPorts, type BroadcastServices } from './broadcastServices';
import { createDeviceServices, type DevicePorts, type DeviceServices } from './deviceServices';
import { createExchangeServices, type ExchangePorts, type ExchangeServices } from './exchangeServices';
import { isolatePorts } from './isolatedPorts';
import { createLapTimerServices } from './lapTimerServices';
import { createLeanServices, type LeanServices } from './leanServices';
import { createRecordingServices, type SharedServices } from './recordingServices';
import { createSelfTestServices, type SelfTestPorts, type SelfTestServices } from './selfTestServices';
import { createSessionServices } from './sessionServices';
import { createTimingServices, type TimingPorts, type TimingServices } from './timingServices';

/** Everything that an entry point injects. */
export type Platform = BasePorts & DevicePorts & TimingPorts & BroadcastPorts & ExchangePorts & SelfTestPorts;

export interface Services
  extends
    SharedServices,
    LeanServices,
    DeviceServices,
    TimingServices,
    BroadcastServices,
    ExchangeServices,
    SelfTestServices {
  /** The recordings that this launch found interrupted. */
  recoveredSessionIds: Promise<string[]>;
}

/** The composition root. Each group of services receives the groups before it. */
export function createServices(ports: Platform): Services {
  // Deferred, because a port can fail before the logger is returned.
  const logPortError = (error: unknown): void =>
    void Promise.resolve().then(() => base.logger.error('A port failed', error));
  const platform = { ...ports, ...isolatePorts(ports, logPortError) };
  const base = createBaseServices(platform);
  const stored = { ...base, ...createLapTimerServices(base), ...createSessionServices(platform, base) };
  const shared = { ...stored, ...createRecordingServices(platform, stored) };
  const lean = createLeanServices(platform, shared);
  const devices = createDeviceServices(platform, shared);
  const withTiming = {
    ...shared,
    ...lean,
    ...devices,
    ...createTimingServices(platform, shared, lean.trajectoryMonitor.onFilteredFix),
  };
  const exchange = createExchangeServices(platform, withTiming);
  const recovery = Promise.all([shared.indexUpdater.recoverSessions(), exchange.backupRestorer.resumeRestore()]);
  const recoveredSessionIds = recovery.then(([sessionIds]) => sessionIds);
  const broadcast = createBroadcastServices(platform, withTiming, recoveredSessionIds);
  return {
    ...withTiming,
    ...broadcast,
    ...exchange,
    ...createSelfTestServices(ports, shared, broadcast.capture),
    recoveredSessionIds,
  };
}
