import type { SimulateExtension } from '../simulate/extension';

export interface ObdOptions {}

export const obdExtension: SimulateExtension<ObdOptions> = {
  commandOptions: [],
  prepareRun(_options, { simulator, services }) {
    simulator.player.onEngineValue(({ channel, value }) => services.sampler.setChannel(channel, value));
  },
};
