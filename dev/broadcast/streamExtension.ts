import type { SimulateExtension } from '../simulate/extension';

export interface StreamOptions {}

export const streamExtension: SimulateExtension<StreamOptions> = { commandOptions: [] };
