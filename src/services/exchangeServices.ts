import type { DocumentPicker } from '../core/exchange/ports';
import { createSessionExporter, type SessionExporter } from '../core/exchange/sessionExporter';
import { createSessionImporter, type SessionImporter } from '../core/exchange/sessionImporter';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface ExchangePorts {
  documentPicker: DocumentPicker;
}

export interface ExchangeServices {
  sessionImporter: SessionImporter;
  sessionExporter: SessionExporter;
}

export function createExchangeServices(ports: BasePorts & ExchangePorts, services: SharedServices): ExchangeServices {
  return {
    sessionImporter: createSessionImporter({ ...ports, ...services }),
    sessionExporter: createSessionExporter(services),
  };
}
