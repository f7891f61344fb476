import { createNmeaDecoder } from '../../gnss/nmeaDecoder';
import { FormatError } from '../formatError';
import type { LogReader } from '../logReader';
import { OWN_UNIT } from '../table/quantities';
import { attachValues, commitRow, createRowBuffer, skipDamagedRow } from '../table/rowBuffer';
import { buildTelemetryFile } from '../table/telemetryFile';
import { createLineChunker } from '../textChunker';

const FIELDS = ['latitudeDeg', 'longitudeDeg', 'altitudeM', 'speedKmh', 'headingDeg', 'accuracyM'] as const;
const COLUMNS = [...FIELDS, 'timeMs' as const].map((quantity) => ({ quantity, unit: OWN_UNIT }));
/** A logger can put its own timestamp or a comment between sentences. */
const MAX_SEPARATOR_LENGTH = 200;

export function createNmeaReader(maxValueCount: number): LogReader {
  const chunker = createLineChunker();
  const rows = createRowBuffer(COLUMNS, maxValueCount);
  const decoder = createNmeaDecoder((fix) => {
    for (let index = 0; index < FIELDS.length; index++) rows.row[index] = fix[FIELDS[index]] ?? NaN;
    rows.row[FIELDS.length] = fix.epochMs;
    commitRow(rows);
  });

  function skipDamage(): void {
    decoder.flush();
    skipDamagedRow(rows);
  }

  function readText(text: string): void {
    for (let startOffset = 0; startOffset < text.length;) {
      const nextOffset = text.indexOf('$', startOffset + 1);
      const piece = text.slice(startOffset, nextOffset < 0 ? undefined : nextOffset);
      startOffset += piece.length;
      const sentenceLength = piece[0] === '$' ? piece.indexOf('*') + 3 : 0;
      if (sentenceLength > 0 && (sentenceLength < 3 || !decoder.pushSentence(piece.slice(0, sentenceLength))))
        skipDamage();
      else if (piece.length - sentenceLength > MAX_SEPARATOR_LENGTH || piece.includes('\0', sentenceLength))
        skipDamage();
    }
  }

  return {
    pushChunk: (chunk) => readText(chunker.decodeChunk(chunk)),
    finishFile(yieldToEventLoop) {
      readText(chunker.decodeRemainder());
      decoder.flush();
      if (rows.length === 0) {
        throw new FormatError('noSamples', 'the NMEA log has no RMC sentence with a fix and a valid checksum');
      }
      const columns = attachValues(rows, COLUMNS);
      return buildTelemetryFile({ format: 'nmea', columns, losses: rows.losses, entries: new Map() }, yieldToEventLoop);
    },
  };
}
