import { nameFileInErrors } from '../../companion/commandLine';
import { readWholeFile } from '../../companion/files/nodeFileReader';
import type { Ride } from '../../src/core/formats/ride';
import { parseRideCsv } from '../../src/core/formats/rideCsvReader';

/** Reads a ride CSV, which is gzipped when its name ends in `.gz`. */
export function readRideFile(filePath: string): Promise<Ride> {
  return nameFileInErrors(filePath, () => parseRideCsv(new TextDecoder().decode(readWholeFile(filePath))));
}
