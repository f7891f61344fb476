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

/** The composition root. Each factory receives, by name, only the services that it uses. */
export function createServices(ports: Platform): Services {
  // Deferred, because a port can fail before the logger is returned.
  const logPortError = (error: unknown): void =>
    void Promise.resolve().then(() => base.logger.error('A port failed', error));
  const platform = { ...ports, ...isolatePorts(ports, logPortError) };
  const base = createBaseServices(platform);
  const { clock, lifecycle, logger, openSettings, unitSettings, settingsRepository, vehicleDocuments, vehicles } = base;
  const { powerStore, sensorReferences, sessionModeReferences, sampler, fixFeed, phoneGps, addDisposers } = base;

  const lapTiming = createLapTimerServices({ openSettings, clock, sampler, addDisposers, sessionModeReferences });
  const { timingSettings, lapTimer, atSpeedStore } = lapTiming;

  const storage = createSessionServices(platform, { logger, vehicles, openSettings, addDisposers });
  const { sessions, tracks, sessionStore, sessionLibrary, indexUpdater, shareCopy, writeCopy } = storage;

  const recording = createRecordingServices(platform, {
    sampler,
    fixFeed,
    sensorReferences,
    sessionStore,
    lapTimer,
    timingSettings,
    logger,
    sessionLibrary,
    vehicles,
    phoneGps,
    sessionModeReferences,
    addDisposers,
  });
  const { recorder } = recording;

  const lean = createLeanServices(platform, {
    clock,
    logger,
    sampler,
    fixFeed,
    sensorReferences,
    vehicles,
    shareCopy,
    openSettings,
    recorder,
    addDisposers,
  });

  const devices = createDeviceServices(platform, {
    lifecycle,
    logger,
    sampler,
    fixFeed,
    vehicles,
    recorder,
    sensorReferences,
    sessionModeReferences,
    clock,
    addDisposers,
  });

  const timing = createTimingServices(
    platform,
    {
      sampler,
      lapTimer,
      recorder,
      tracks,
      sessions,
      sessionLibrary,
      atSpeedStore,
      vehicles,
      logger,
      timingSettings,
      sensorReferences,
      sessionModeReferences,
      addDisposers,
      lifecycle,
    },
    lean.trajectoryMonitor.onFilteredFix,
  );
  const { trackExchange, automaticTiming, liveDeltaStore } = timing;

  const exchange = createExchangeServices(platform, {
    sessions,
    tracks,
    vehicleDocuments,
    sessionStore,
    sessionLibrary,
    writeCopy,
    logger,
    trackExchange,
    indexUpdater,
    settingsRepository,
  });
  const recovery = Promise.all([indexUpdater.recoverSessions(), exchange.backupRestorer.resumeRestore()]);
  const recoveredSessionIds = recovery.then(([sessionIds]) => sessionIds);

  const broadcast = createBroadcastServices(
    platform,
    {
      clock,
      lifecycle,
      logger,
      sampler,
      powerStore,
      openSettings,
      sensorReferences,
      unitSettings,
      vehicles,
      lapTimer,
      liveDeltaStore,
      phoneGps,
      sessionModeReferences,
      automaticTiming,
      recorder,
      addDisposers,
    },
    recoveredSessionIds,
  );

  const selfTest = createSelfTestServices(
    ports,
    {
      logger,
      phoneGps,
      recorder,
      sensorReferences,
      sessionModeReferences,
      settingsRepository,
      fixFeed,
      sampler,
      lapTimer,
      addDisposers,
    },
    broadcast.capture,
  );

  return {
    ...base,
    ...lapTiming,
    ...storage,
    ...recording,
    ...lean,
    ...devices,
    ...timing,
    ...broadcast,
    ...exchange,
    ...selfTest,
    recoveredSessionIds,
  };
}
