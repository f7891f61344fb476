import type { MotionSource } from '../../src/core/telemetry/motion';
import type { SimulatedWorld } from '../simulator/world';

export interface MotionStandIn {
  port: MotionSource;
}

export function createMotionStandIn({ player, phone }: SimulatedWorld): MotionStandIn {
  return {
    port: {
      watchMotion: (listener) =>
        player.onMotion((sample) => phone.lifecycle.getState().isForeground && listener(sample)),
      getScreenRotationDeg: () => phone.store.getState().screenRotationDeg,
    },
  };
}
