import { describe, expect, test } from 'vitest';

import { CHANNELS, LOG_CHANNELS, PUBLIC_CHANNELS } from '../../../src/core/telemetry/channels';
import { createLatestValues } from '../../../src/core/telemetry/latestValues';
import { createChannelInterpolator } from '../../../src/core/telemetry/logInterpolation';
import { listChannelNames } from '../../../src/core/telemetry/telemetryLog';
import { createSrtFormatter } from '../../support/srtBlocks';
import { formatLog, readLog } from '../../support/telemetryFiles';

const BLOCK_INDEXES = [0, 1, 2, 3];

/** Within the channel's range, and different for each channel and block. */
function getExpectedValue(channel, blockIndex) {
  const { range, srtDecimalCount } = CHANNELS[channel];
  return Number((range[1] * (0.1 * (blockIndex + 1) + 0.01 * LOG_CHANNELS.indexOf(channel))).toFixed(srtDecimalCount));
}

function recordEveryChannel() {
  const latestValues = createLatestValues();
  const formatBlock = createSrtFormatter({ startEpochMs: Date.UTC(2026, 5, 4), utcOffsetMin: 0 });
  const blocks = BLOCK_INDEXES.map((index) => {
    const timeMs = index * 100;
    const fix = {
      timeMs,
      latitudeDeg: 48 + index * 3.4e-5,
      longitudeDeg: 17,
      altitudeM: null,
      headingDeg: 0,
      accuracyM: 3,
    };
    latestValues.setFix({ ...fix, speedKmh: getExpectedValue('speedKmh', index) }, timeMs);
    for (const channel of LOG_CHANNELS) latestValues.setChannel(channel, getExpectedValue(channel, index), timeMs);
    const values = latestValues.readValues(timeMs, 'recorded');
    return formatBlock({ index, values, fixAgeMs: 0, runningLap: null, closedLap: null, flashMs: null });
  });
  return readLog(blocks.join(''));
}

function expectChannels(log, channels) {
  expect(Object.keys(log.channels)).toEqual(channels);
  for (const channel of channels) {
    const expectedValues = BLOCK_INDEXES.map((index) => expect.closeTo(getExpectedValue(channel, index), 2));
    expect([...log.channels[channel]], channel).toEqual(expectedValues);
  }
}

describe('the channel table', () => {
  test('every channel round-trips from the sampler through a recording', async () => {
    expectChannels(await recordEveryChannel(), LOG_CHANNELS);
  });

  test.each(['srt', 'csv', 'gpx', 'vbo'])(
    'a %s export has every public channel and no internal one',
    async (format) => {
      expectChannels(await readLog(formatLog(await recordEveryChannel(), format)), PUBLIC_CHANNELS);
    },
  );

  test('internal channels are not listed', async () => {
    expect(listChannelNames(await recordEveryChannel())).toEqual(['position', ...PUBLIC_CHANNELS]);
  });

  test('a step channel holds its value, and a linear one is interpolated', async () => {
    const log = await readLog('Time,RPM,Gear\n0,9000,2\n1,7000,3\n');
    expect(['rpm', 'gear'].map((channel) => createChannelInterpolator(log, channel)(750))).toEqual([7500, 2]);
  });
});
