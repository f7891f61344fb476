import { buildLeanZero } from '../../src/core/lean/leanZero';
import type { SimulatedApp } from '../simulator/createSimulator';
import { FLAT_AXES } from './rotation';

/** Lays the phone flat on an upright bike, as in the built-in ride, and stores the zero for that mount. */
export function setDemoZero({ services, simulator: { motion } }: SimulatedApp): void {
  motion.store.setState(motion.store.getInitialState());
  services.leanMonitor.setZero(buildLeanZero(FLAT_AXES.up, motion.port.getScreenRotationDeg()));
}
