import { createNmeaDecoder } from '../../gnss/nmeaDecoder';
import type { RawFix } from '../../gnss/ports';
import { ColumnBuilder } from '../../telemetry/columnBuilder';
import { FormatError } from '../formatError';
import { assertRowCount } from '../limits';
import type { LogReader } from '../logReader';
import { OWN_UNIT, type Quantity } from '../table/quantities';
import { buildTelemetryFile } from '../table/telemetryFile';

const QUANTITY_BY_FIELD: Record<keyof RawFix, Quantity> = {
  epochMs: 'timeMs',
  latitudeDeg: 'latitudeDeg',
  longitudeDeg: 'longitudeDeg',
  altitudeM: 'altitudeM',
  speedKmh: 'speedKmh',
  headingDeg: 'headingDeg',
  accuracyM: 'accuracyM',
};

export function createNmeaReader(): LogReader {
  const columns = Object.entries(QUANTITY_BY_FIELD).map(([field, quantity]) => ({
    field: field as keyof RawFix,
    quantity,
    builder: new ColumnBuilder(),
  }));
  const decoder = createNmeaDecoder((fix) => {
    for (const { field, builder } of columns) builder.pushValue(fix[field] ?? NaN);
  });
  return {
    pushChunk(chunk) {
      decoder.pushBytes(chunk);
      assertRowCount(columns[0].builder.length);
    },
    finishFile(yieldToEventLoop) {
      decoder.flush();
      if (columns[0].builder.length === 0) {
        throw new FormatError('invalidContent', 'the NMEA log has no RMC sentence with a fix and a valid checksum');
      }
      const rawColumns = columns.map(({ quantity, builder }) => ({
        quantity,
        unit: OWN_UNIT,
        values: builder.getValues(),
      }));
      return buildTelemetryFile({ format: 'nmea', columns: rawColumns, entries: new Map() }, yieldToEventLoop);
    },
  };
}
