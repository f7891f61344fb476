import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../src/core/runtime/store';
import type { TimingPorts } from '../../src/services/timingServices';

export interface TimingFakes {
  ports: TimingPorts;
  /** Everything that was spoken, oldest first. */
  spokenTexts: ReadonlyStore<readonly string[]>;
}

export function createTimingFakes(): TimingFakes {
  const spokenTexts = createStore<readonly string[]>(() => []);
  return {
    ports: { speech: { speakText: (text) => spokenTexts.setState((texts) => [...texts, text], true) } },
    spokenTexts,
  };
}
