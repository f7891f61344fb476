import { createCsvReader } from './csv/csvReader';
import { createGpxReader } from './gpx/gpxReader';
import { MAX_VALUE_COUNT } from './limits';
import type { ArchiveReader, InputFormat, LogReader } from './logReader';
import { createNmeaReader } from './nmea/nmeaReader';
import { createRczReader } from './rcz/rczReader';
import { createSrtFileReader } from './srt/srtFileReader';
import { createVboReader } from './vbo/vboReader';

const READER_FACTORIES: Record<InputFormat, (maxValueCount: number) => LogReader | ArchiveReader> = {
  srt: createSrtFileReader,
  csv: createCsvReader,
  gpx: createGpxReader,
  vbo: createVboReader,
  nmea: createNmeaReader,
  rcz: createRczReader,
};

/** The reader downsamples a file with more than `maxValueCount` values. */
export function createLogReader(format: InputFormat, maxValueCount = MAX_VALUE_COUNT): LogReader | ArchiveReader {
  return READER_FACTORIES[format](maxValueCount);
}
