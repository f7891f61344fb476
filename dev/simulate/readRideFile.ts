import { nameFileInErrors } from '../../companion/commandLine';
import { openTelemetrySource } from '../../companion/files/nodeFileReader';
import type { Ride } from '../../src/core/formats/ride';
import { readRideCsv } from '../../src/core/formats/rideCsvReader';

/** Reads a ride CSV, which is gzipped when its name ends in `.gz`. */
export function readRideFile(filePath: string): Promise<Ride> {
  return nameFileInErrors(filePath, () => readRideCsv(openTelemetrySource(filePath)));
}
