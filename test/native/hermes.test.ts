import { expect, test } from 'vitest';

import { recordLiveRide } from '../../bench/pipeline/recordLiveRide';
import { IS_HERMES_AVAILABLE, runOnHermes } from '../../bench/pipeline/runOnHermes';
import { parseSrt } from '../support/testApp';

test.skipIf(!IS_HERMES_AVAILABLE)(
  'a ride gives the same recording, exports and imports on Hermes as on Node',
  async () => {
    const [{ files: hermesFiles }, { files: nodeFiles }] = await Promise.all([
      runOnHermes(recordLiveRide, 2),
      recordLiveRide(2),
    ]);
    const { laps, channels } = parseSrt(hermesFiles.srt);
    expect(laps.filter(({ kind }) => kind === 'timed')).toHaveLength(2);
    expect(Object.keys(channels)).toEqual(expect.arrayContaining(['speedKmh', 'rpm', 'leanDeg', 'longitudinalG']));
    for (const [name, text] of Object.entries(nodeFiles)) {
      const hermesLines = hermesFiles[name].split('\n');
      text
        .split('\n')
        .forEach((line, index) => line === hermesLines[index] || expect(hermesLines[index], name).toBe(line));
      expect(hermesFiles[name].length, name).toBe(text.length);
    }
  },
);
