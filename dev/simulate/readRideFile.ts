import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { nameFileInErrors } from '../../companion/commandLine';
import type { Ride } from '../../src/core/formats/ride';
import { parseRideCsv } from '../../src/core/formats/rideCsvReader';

/** Reads a ride CSV, which is gzipped when its name ends in `.gz`. */
export function readRideFile(filePath: string): Promise<Ride> {
  return nameFileInErrors(filePath, () => {
    const bytes = readFileSync(filePath);
    return parseRideCsv(new TextDecoder().decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes));
  });
}
