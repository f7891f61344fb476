import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NATIVE_GPS_DELIVERY } from '../../../dev/simulator/fakeLocation';
import { RIDE_COLUMNS } from '../../../src/core/formats/ride';
import { parseRideCsv } from '../../../src/core/formats/rideCsvReader';
import { buildLeanZero } from '../../../src/core/lean/leanZero';
import { createRideCsvEncoder, MAX_ROW_DELAY_MS, RIDE_CSV_HEADER } from '../../../src/core/lean/rideCsvEncoder';
import { writeText } from '../../../src/core/runtime/fileStore';
import { createTestApp, parseSrt } from '../../support/testApp';
import { findMaxError } from './maneuvers';

async function createLoggingApp(replacePorts?) {
  const app = await createTestApp({}, replacePorts);
  app.services.rawLogSettings.updateValues({ isEnabled: true });
  return app;
}

async function shareRawLog({ services, sharedItems, readText }, session) {
  await services.rawLogLibrary.shareRawLog(session, services.rawLogLibrary.findRawLog(session.id));
  const { filePath } = sharedItems.at(-1);
  return { filePath, text: readText(filePath) };
}

test('is off by default', async () => {
  const app = await createTestApp();
  expect(app.services.rawLogLibrary.findRawLog((await app.recordSession(1000)).id)).toBeNull();
});

test('replays to the same lean with the zero in its name, and is deleted with its session', async () => {
  const app = await createLoggingApp();
  // The log holds the time at which a fix was measured, not the time at which it arrived.
  app.simulator.location.store.setState({ jitterMs: 0 });
  app.simulator.motion.store.setState({ mount: 'upright' });
  app.services.zeroHold.startHold(() => {});
  app.clock.advanceBy(1000);
  const session = await app.recordSession(40_000);
  const { filePath, text } = await shareRawLog(app, session);
  expect(text.split('\n', 1)[0]).toBe(RIDE_COLUMNS.join(','));

  const up = /up_(.*)\.csv$/.exec(filePath)[1].split('_').map(Number);
  const replayApp = await createTestApp({
    ride: parseRideCsv(text),
    gpsDelivery: { ...NATIVE_GPS_DELIVERY, latencyMs: 300 },
  });
  replayApp.services.leanMonitor.setZero(buildLeanZero(up, 0));
  const replayedLog = parseSrt(replayApp.readText((await replayApp.recordSession(40_000)).filePath));
  const { leanDeg } = parseSrt(app.readText(session.filePath)).channels;
  expect(findMaxError(leanDeg, () => 0)).toBeGreaterThan(30);
  expect(findMaxError(replayedLog.channels.leanDeg, (index) => leanDeg[index])).toBeLessThan(0.5);

  await app.services.sessionLibrary.deleteSession(session.id);
  expect(app.services.rawLogLibrary.findRawLog(session.id)).toBeNull();
  expect(app.fileStore.getFileSize(filePath)).toBeNull();
});

test('carries a zero that was set after REC', async () => {
  const app = await createLoggingApp();
  app.services.recorder.startRecording();
  app.services.leanMonitor.setZero(buildLeanZero([-0.28, 0, 0.96], 0));
  const session = await app.recordSession(1000);
  expect(app.services.rawLogLibrary.findRawLog(session.id).extension).toBe('.up_-0.2800_0.0000_0.9600.csv');
  expect(session.leanZeroOffsetDeg).toBeCloseTo(16.3, 1);
});

test('ends on low storage, while the recording continues', async () => {
  const app = await createLoggingApp();
  app.clock.setTimer(() => app.simulator.storage.store.setState({ level: 'low' }), 5000);
  const session = await app.recordSession(20_000);
  expect(session).toMatchObject({ state: 'finished', sampleCount: 200 });
  expect(parseRideCsv((await shareRawLog(app, session)).text).t_ms.at(-1)).toBeLessThan(10_000);
});

test('a write error ends only the raw log, and its truncated row is not shared', async () => {
  const app = await createLoggingApp((platform) => ({
    ...platform,
    fileStore: {
      ...platform.fileStore,
      openWriter(filePath) {
        const writer = platform.fileStore.openWriter(filePath);
        if (!filePath.endsWith('sensors.csv')) return writer;
        return {
          ...writer,
          writeBytes() {
            writeText(writer, 't_ms,rpm\n0,9000\n100,9');
            throw new Error('No space left');
          },
        };
      },
    },
  }));
  const session = await app.recordSession(3000);
  expect(session).toMatchObject({ state: 'finished', sampleCount: 30 });
  expect((await shareRawLog(app, session)).text).toBe('t_ms,rpm\n0,9000\n');
});

test('rows are in time order for any latency, clock step and flush', () => {
  const event = fc.record({
    kind: fc.constantFrom('motion', 'fix', 'engine', 'flush'),
    intervalMs: fc.nat(1500),
    latencyMs: fc.integer({ min: -500, max: 5000 }),
  });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 40 }), (events) => {
      let nowMs = 7000;
      const encoder = createRideCsvEncoder(nowMs);
      const pushEngineValues = () =>
        encoder.pushEngineValues({ timeMs: nowMs, values: { rpm: 9000, throttlePct: null } });
      let text = RIDE_CSV_HEADER;
      pushEngineValues();
      for (const { kind, intervalMs, latencyMs } of events) {
        nowMs += intervalMs;
        const timeMs = nowMs - latencyMs;
        if (kind === 'motion')
          encoder.pushMotion({ sensorTimeMs: timeMs, accelMps2: [0, 0, 9], gyroRadPerSec: [0, 0, 0] }, nowMs);
        if (kind === 'fix')
          encoder.pushFix({ timeMs, latitudeDeg: 1, longitudeDeg: 2, speedKmh: null, headingDeg: NaN, altitudeM: 3 });
        if (kind === 'engine') pushEngineValues();
        if (kind === 'flush') text += encoder.takeText(nowMs - MAX_ROW_DELAY_MS);
      }
      // The reader refuses rows that are out of order.
      const { rpm } = parseRideCsv(text + encoder.takeText(Infinity));
      expect(rpm.filter((value) => value === 9000)).toHaveLength(
        1 + events.filter(({ kind }) => kind === 'engine').length,
      );
    }),
  );
});
