import { createByteReader } from '../../src/core/runtime/fileStore';
import { generateRide } from '../../dev/ride/generateRide';
import { createLogReader } from '../../src/core/formats/logReaders';
import { LOG_WRITERS } from '../../src/core/formats/logWriters';
import { readTelemetry } from '../../src/core/formats/readTelemetry';
import { logRide } from './loggerFiles';

let loggedRide;

/** Three laps at 5 Hz, for the formatters of other loggers' files. */
export function getLoggedRide() {
  return (loggedRide ??= logRide(generateRide({ lapCount: 3 }), 5));
}

export function readTelemetryText(content, maxValueCount = undefined) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const clock = { yieldToEventLoop: () => Promise.resolve() };
  return readTelemetry(
    { openReader: () => createByteReader(bytes), sizeBytes: bytes.length },
    { clock, createLogReader: (format) => createLogReader(format, maxValueCount) },
  );
}

export async function readLog(content) {
  return (await readTelemetryText(content)).log;
}

export function formatLog(log, format, sessionName = 'Morning') {
  const { head, recordCount, encodeRecords, tail } = LOG_WRITERS[format].buildDocument(log, sessionName);
  return head + new TextDecoder().decode(encodeRecords(0, recordCount)) + tail;
}

/** Infinite when the columns differ in length, or only one has a value at some index. */
export function findMaxDifference(actualValues, expectedValues) {
  if (actualValues.length !== expectedValues.length) return Infinity;
  return [...actualValues].reduce((maxDifference, value, index) => {
    if (Number.isNaN(value) !== Number.isNaN(expectedValues[index])) return Infinity;
    return Math.max(maxDifference, Math.abs(value - expectedValues[index]) || 0);
  }, 0);
}
