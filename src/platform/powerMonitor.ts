import { addBatteryLevelListener, addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';

import { SystemCalls } from '../../modules/system-calls';
import type { PowerMonitor, PowerStatus } from '../core/runtime/devicePorts';
import { combineNativeSubscriptions, ignoreRejection } from './nativeCalls';

/** Android's level listener fires only at the system's low-battery threshold, so the level is also polled. */
const POLL_INTERVAL_MS = 60_000;

async function readPowerStatus(): Promise<PowerStatus> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  return {
    batteryLevel: batteryLevel < 0 ? null : batteryLevel,
    isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    thermalState: SystemCalls.getThermalState(),
  };
}

export function createPowerMonitor(): PowerMonitor {
  return {
    watchStatus(listener) {
      let isWatching = true;
      const reportStatus = (): void =>
        ignoreRejection(readPowerStatus().then((status) => isWatching && listener(status)));
      const pollTimerId = setInterval(reportStatus, POLL_INTERVAL_MS);
      const removeListeners = combineNativeSubscriptions(
        addBatteryLevelListener(reportStatus),
        addBatteryStateListener(reportStatus),
        SystemCalls.addListener('onThermalStateChange', reportStatus),
      );
      reportStatus();
      return () => {
        isWatching = false;
        clearInterval(pollTimerId);
        removeListeners();
      };
    },
  };
}
