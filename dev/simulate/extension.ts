import type { Option } from 'commander';

import type { Platform } from '../../src/services/createServices';
import type { SimulatedApp, Simulator } from '../simulator/createSimulator';

/** A feature's part of the `simulate` command. */
export interface SimulateExtension<Options> {
  commandOptions: Option[];
  /** True when `options` involve another process, so that the run follows real time. */
  needsRealTime?: (options: Options) => boolean;
  /** Ports that replace the simulator's own. */
  createPorts?: (options: Options, simulator: Simulator) => Promise<Partial<Platform>> | Partial<Platform>;
  /** Runs before REC. In virtual time, the clock is at ride time 0. */
  prepareRun?: (options: Options, app: SimulatedApp) => Promise<void> | void;
  /** Runs after STOP, before the session is shared. */
  editSession?: (options: Options, app: SimulatedApp, sessionId: string) => Promise<void>;
  /** Runs after the output file is written. An exception makes the command fail. */
  finishRun?: (options: Options, app: SimulatedApp) => Promise<void> | void;
}
