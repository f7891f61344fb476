import type { Platform } from '../../src/services/createServices';

export const FAILING_PORT_LABELS = {
  none: 'None',
  motion: 'Motion sensors',
  location: 'Location',
  database: 'Database',
  secureStorage: 'Secure storage',
  powerMonitor: 'Battery',
  speech: 'Speech',
  haptics: 'Vibration motor',
} satisfies Partial<Record<keyof Platform | 'none', string>>;
export type FailingPort = keyof typeof FAILING_PORT_LABELS;

/** Every method of the port that `getFailingPort` names throws. */
export function injectPortFailures(platform: Platform, getFailingPort: () => FailingPort): Platform {
  const ports = Object.entries(platform).filter(([portName]) => portName in FAILING_PORT_LABELS);
  const wrapPort = (portName: string, port: Record<string, (...parameters: unknown[]) => unknown>): object =>
    Object.fromEntries(
      Object.keys(port).map((methodName) => [
        methodName,
        (...parameters: unknown[]) => {
          if (getFailingPort() === portName) throw new Error(`Simulated failure of ${portName}.${methodName}`);
          return port[methodName](...parameters);
        },
      ]),
    );
  return {
    ...platform,
    ...Object.fromEntries(ports.map(([portName, port]) => [portName, wrapPort(portName, port as never)])),
  };
}
