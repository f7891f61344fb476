import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface ExchangePorts {}

export interface ExchangeServices {}

export function createExchangeServices(_ports: BasePorts & ExchangePorts, _services: SharedServices): ExchangeServices {
  return {};
}
