import { startIsolated } from '../core/runtime/subscription';
import type { BasePorts } from './baseServices';
import type { DevicePorts } from './deviceServices';
import type { TimingPorts } from './timingServices';

type OptionalPorts = Pick<BasePorts, 'location' | 'motion' | 'display' | 'haptics' | 'powerMonitor'> &
  DevicePorts &
  TimingPorts;

/** The app launches and records without any of these ports, so their exceptions must not reach its callers. */
export function isolatePorts(ports: OptionalPorts, logError: (error: unknown) => void): OptionalPorts {
  const { location, motion, display, haptics, powerMonitor, bleCentral, speech } = ports;
  return {
    location: {
      ...location,
      getPermission: async () => location.getPermission(),
      requestPermission: async () => location.requestPermission(),
      watchFixes: (listener, onError) => startIsolated(() => location.watchFixes(listener, onError), onError),
      enableBackgroundUpdates: (onError) => startIsolated(() => location.enableBackgroundUpdates(onError), onError),
    },
    motion: {
      ...motion,
      watchMotion: (listener, onError) => startIsolated(() => motion.watchMotion(listener, onError), onError),
    },
    display: {
      enterSessionMode: () => startIsolated(display.enterSessionMode, logError),
      overrideBrightness: (level) => startIsolated(() => display.overrideBrightness(level), logError),
      lockOrientation: () => startIsolated(display.lockOrientation, logError),
    },
    haptics: { playImpact: () => void startIsolated(haptics.playImpact, logError) },
    powerMonitor: { watchStatus: (listener) => startIsolated(() => powerMonitor.watchStatus(listener), logError) },
    bleCentral: {
      ...bleCentral,
      watchState: (listener) => startIsolated(() => bleCentral.watchState(listener), logError),
    },
    speech: {
      speakText: (text, onError = logError) => void startIsolated(() => speech.speakText(text, onError), onError),
    },
  };
}
