import { createGateOptions, getTrackGates, type GateOptions } from '../../companion/commands/laps';
import type { SimulateExtension } from '../simulate/extension';

export type { GateOptions };

export const gateExtension: SimulateExtension<GateOptions> = {
  commandOptions: createGateOptions('a detected gate'),
  prepareRun(options, { services }) {
    const gates = getTrackGates(options);
    if (gates !== undefined) services.automaticTiming.setFixedGates(gates);
  },
  async editSession({ gate, finishGate }, { services }, sessionId) {
    if (gate !== undefined) await services.trackEditor.placeGate(sessionId, gate, finishGate);
  },
};
