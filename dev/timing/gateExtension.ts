import { createGateOption } from '../../companion/commands/laps';
import type { GatePlacement } from '../../src/core/telemetry/lap';
import type { SimulateExtension } from '../simulate/extension';

export interface GateOptions {
  gate?: GatePlacement;
}

export const gateExtension: SimulateExtension<GateOptions> = {
  commandOptions: [createGateOption('a detected gate')],
  prepareRun({ gate }, { services }) {
    if (gate !== undefined) services.automaticTiming.setFixedGate(gate);
  },
  async editSession({ gate }, { services }, sessionId) {
    if (gate !== undefined) await services.trackEditor.placeGate(sessionId, gate);
  },
};
