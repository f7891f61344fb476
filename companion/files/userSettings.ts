import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';

import Conf from 'conf';
import type { z } from 'zod';

import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { timeMappingSchema, type TimeMapping } from '../align/timeMapping';
import { gaugeSettingsSchema, type GaugeSettings } from '../gauges/gaugeLayers';
import type { Footage } from '../video/footage';

function openStore(): Conf {
  return new Conf({ projectName: 'trackside-companion', projectSuffix: '', clearInvalidConfig: true });
}

/** An unreadable store or an invalid value counts as absent. */
function readValue<Value>(key: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(openStore().get(key));
  } catch {
    return null;
  }
}

/** Stays the same when either file is moved or renamed, and when chapters are appended. */
function getMappingKey(log: TelemetryLog, { chapters: [{ filePath, durationMs, creationEpochMs }] }: Footage): string {
  const byteCount = statSync(filePath, { throwIfNoEntry: false })?.size;
  const identity = [log.startEpochMs, log.durationMs, log.timeMs.length, byteCount, durationMs, creationEpochMs];
  return `mappings.${createHash('sha256').update(identity.join()).digest('hex')}`;
}

export function readGaugeSettings(): GaugeSettings {
  return readValue('gauges', gaugeSettingsSchema) ?? gaugeSettingsSchema.parse({});
}

export function writeGaugeSettings(settings: GaugeSettings): void {
  openStore().set('gauges', settings);
}

/** The offset that the user set in the page for these two files. */
export function readSavedMapping(log: TelemetryLog, footage: Footage): TimeMapping | null {
  return readValue(getMappingKey(log, footage), timeMappingSchema);
}

export function writeSavedMapping(log: TelemetryLog, footage: Footage, mapping: TimeMapping | null): void {
  openStore().set(getMappingKey(log, footage), mapping);
}
