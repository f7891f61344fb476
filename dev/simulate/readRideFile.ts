import { nameFileInErrors } from '../../companion/commandLine';
import { createReadableFile } from '../../companion/files/nodeFileReader';
import type { Ride } from '../../src/core/formats/ride';
import { readRideCsv } from '../../src/core/formats/rideCsvReader';

/** Reads a ride CSV, gzipped or not. */
export function readRideFile(filePath: string): Promise<Ride> {
  return nameFileInErrors(filePath, () => readRideCsv(createReadableFile(filePath)));
}
