import type { SimulateExtension } from '../simulate/extension';

export interface GateOptions {}

export const gateExtension: SimulateExtension<GateOptions> = { commandOptions: [] };
