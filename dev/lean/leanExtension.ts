import type { SimulateExtension } from '../simulate/extension';

export interface LeanOptions {}

export const leanExtension: SimulateExtension<LeanOptions> = { commandOptions: [] };
