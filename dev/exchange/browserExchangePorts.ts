import type { ExchangePorts } from '../../src/services/exchangeServices';
import type { Simulator } from '../simulator/createSimulator';

export function createBrowserExchangePorts(_simulator: Simulator): Partial<ExchangePorts> {
  return {};
}
