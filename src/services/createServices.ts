import { createAnalysisServices, type AnalysisServices } from './analysisServices';
import { createBaseServices, type BasePorts } from './baseServices';
import { createBroadcastServices, type BroadcastPorts, type BroadcastServices } from './broadcastServices';
import { createDeviceServices, type DevicePorts, type DeviceServices } from './deviceServices';
import { createExchangeServices, type ExchangePorts, type ExchangeServices } from './exchangeServices';
import { createLapTimerServices } from './lapTimerServices';
import { createLeanServices, type LeanServices } from './leanServices';
import { createRecordingServices, type SharedServices } from './recordingServices';
import { createTimingServices, type TimingPorts, type TimingServices } from './timingServices';

/** Everything that an entry point injects. */
export type Platform = BasePorts & DevicePorts & TimingPorts & BroadcastPorts & ExchangePorts;

export interface Services
  extends
    SharedServices,
    LeanServices,
    DeviceServices,
    TimingServices,
    BroadcastServices,
    AnalysisServices,
    ExchangeServices {
  /** The recordings that this launch found interrupted. */
  recoveredSessionIds: Promise<string[]>;
}

/** The composition root. Each group of services receives the groups before it. */
export function createServices(platform: Platform): Services {
  const base = createBaseServices(platform);
  const withLapTimer = { ...base, ...createLapTimerServices(base) };
  const shared = { ...withLapTimer, ...createRecordingServices(platform, withLapTimer) };
  const withLean = { ...shared, ...createLeanServices(platform, shared) };
  const withDevices = { ...withLean, ...createDeviceServices(platform, withLean) };
  const withTiming = { ...withDevices, ...createTimingServices(platform, withDevices) };
  return {
    ...withTiming,
    ...createBroadcastServices(platform, withTiming),
    ...createAnalysisServices(platform, withTiming),
    ...createExchangeServices(platform, withTiming),
    recoveredSessionIds: shared.recoverSessions(),
  };
}
