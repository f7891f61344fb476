import type { Capture } from '../core/capture/capture';
import { combineSubscriptions } from '../core/runtime/subscription';
import { createBackgroundCheck } from '../core/selfTest/backgroundCheck';
import {
  createBluetoothCheck,
  createHapticsCheck,
  createPowerCheck,
  createSpeechCheck,
} from '../core/selfTest/deviceChecks';
import { createGpsCheck } from '../core/selfTest/gpsCheck';
import { createMotionRateCheck, createTiltCheck, createVibrationCheck } from '../core/selfTest/motionChecks';
import { createSelfTest, type SelfTest } from '../core/selfTest/selfTest';
import { createDatabaseCheck, createFileCheck, createSecureStorageCheck } from '../core/selfTest/storageChecks';
import { createTestRecorder } from '../core/selfTest/testRecording';
import { createVideoCheck } from '../core/selfTest/videoCheck';
import type { BasePorts } from './baseServices';
import type { BroadcastPorts } from './broadcastServices';
import type { DevicePorts } from './deviceServices';
import { isolatePorts } from './isolatedPorts';
import type { SharedServices } from './recordingServices';
import type { TimingPorts } from './timingServices';

export interface SelfTestPorts {
  /** The model and the OS version, without anything that identifies the device or its owner. */
  deviceDescription: string;
}

export interface SelfTestServices {
  selfTest: SelfTest;
}

type Dependencies = Pick<
  SharedServices,
  | 'logger'
  | 'phoneGps'
  | 'recorder'
  | 'sensorReferences'
  | 'sessionModeReferences'
  | 'settingsRepository'
  | 'fixFeed'
  | 'sampler'
  | 'lapTimer'
  | 'addDisposers'
>;

/** `ports` must not be isolated, so that a failure reaches its check. */
export function createSelfTestServices(
  ports: BasePorts & DevicePorts & TimingPorts & BroadcastPorts & SelfTestPorts,
  services: Dependencies,
  capture: Capture,
): SelfTestServices {
  const { clock, createId, fileStore, lifecycle, location, motion, shareSheet, deviceDescription } = ports;
  const { logger, phoneGps, recorder, sampler, fixFeed, lapTimer, sensorReferences, sessionModeReferences } = services;
  const { speech } = isolatePorts(ports, (error) => logger.error('A port failed in the background check', error));
  const startRecording = createTestRecorder({
    clock,
    createId,
    fileStore,
    sampler,
    fixFeed,
    sensorReferences,
    lapFeed: lapTimer,
    logger,
  });
  const selfTest = createSelfTest({
    clock,
    logger,
    shareSheet,
    deviceDescription,
    // The receiver acquires satellites during the checks before its own, and the screen stays on.
    acquireResources: () => combineSubscriptions(sensorReferences.acquire(), sessionModeReferences.acquire()),
    checks: [
      createFileCheck(clock, fileStore),
      createDatabaseCheck(services.settingsRepository, createId),
      createSecureStorageCheck(ports.secureStorage, createId),
      createPowerCheck(ports.powerMonitor),
      createMotionRateCheck(clock, motion),
      createTiltCheck(motion),
      createSpeechCheck(ports.speech),
      createHapticsCheck(ports.haptics),
      createGpsCheck(clock, location, phoneGps),
      createBackgroundCheck({ clock, lifecycle, phoneGps, speech, startRecording }),
      createVibrationCheck(motion),
      createBluetoothCheck(ports.bleCentral),
      createVideoCheck({ capture, captureDevice: ports.streamPublisher, fileStore, clock }),
    ],
  });
  recorder.addHook(selfTest.cancelRun);
  services.addDisposers(selfTest.cancelRun);
  return { selfTest };
}
