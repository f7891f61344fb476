import { createCsvReader } from './csv/csvReader';
import { createGpxReader } from './gpx/gpxReader';
import type { InputFormat, LogReader } from './logReader';
import { createNmeaReader } from './nmea/nmeaReader';
import { createSrtFileReader } from './srt/srtFileReader';
import { createVboReader } from './vbo/vboReader';

const READER_FACTORIES: Record<InputFormat, () => LogReader> = {
  srt: createSrtFileReader,
  csv: createCsvReader,
  gpx: createGpxReader,
  vbo: createVboReader,
  nmea: createNmeaReader,
};

export function createLogReader(format: InputFormat): LogReader {
  return READER_FACTORIES[format]();
}
