import type { ExchangePorts } from '../../services/exchangeServices';

export function createExchangePorts(): ExchangePorts {
  return {};
}
