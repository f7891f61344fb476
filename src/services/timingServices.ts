import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/runtime/store';
import type { CircuitRepository } from '../core/timing/circuits/circuit';
import { NO_DELTA, type LiveDeltaState } from '../core/timing/live/liveDeltaState';
import { createCircuitRepository } from '../storage/circuitRepository';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface TimingPorts {}

export interface TimingServices {
  circuits: CircuitRepository;
  liveDeltaStore: ReadonlyStore<LiveDeltaState>;
}

export function createTimingServices(ports: BasePorts & TimingPorts, _services: SharedServices): TimingServices {
  return { circuits: createCircuitRepository(ports.database), liveDeltaStore: createStore(() => NO_DELTA) };
}
