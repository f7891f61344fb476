import type { ExchangePorts } from '../../src/services/exchangeServices';
import type { SimulatedWorld } from '../simulator/world';

export interface ExchangeStandIns {
  ports: ExchangePorts;
}

export function createExchangeStandIns(_world: SimulatedWorld): ExchangeStandIns {
  return { ports: {} };
}
