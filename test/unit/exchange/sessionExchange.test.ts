import { describe, expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { trimToTrack } from '../../../src/core/exchange/trackTrim';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { estimateLog } from '../../../src/core/trajectory/estimateLog';
import { formatAimCsv, formatNmea, formatRaceBoxCsv, formatVbo } from '../../support/loggerFiles';
import { createTestApp, parseSrt } from '../../support/testApp';
import { getLoggedRide, readLog } from '../../support/telemetryFiles';
import { addTripHome } from '../../support/tripHome';

const RIDE = getLoggedRide();

async function importText(app, text, { fileName = 'ride.csv', ...options } = {}) {
  app.simulator.exchange.offerDocument(fileName, new TextEncoder().encode(text));
  const sessionId = await app.services.sessionImporter.importSession(options);
  return sessionId && app.services.sessions.findSession(sessionId);
}

function expectNothingStored({ services, fileStore, simulator }) {
  expect(services.sessions.listSessions(10)).toEqual([]);
  expect([...fileStore.listDirectory('sessions'), ...fileStore.listDirectory('unindexed')]).toEqual([]);
  expect(simulator.exchange.getCopyCount()).toBe(0);
}

/** Starts an import that stops permanently, as at a kill, when it syncs a file whose name includes `fileName`. */
async function interruptImport(fileName) {
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve));
  const syncFileAsync = async (filePath) => filePath.includes(fileName) && new Promise(() => reportKill());
  const app = await createTestApp({}, (platform) => ({
    ...platform,
    fileStore: { ...platform.fileStore, syncFileAsync },
  }));
  void importText(app, formatRaceBoxCsv(RIDE));
  await killed;
  return app;
}

describe('import', () => {
  test('stores a session with the logger’s name, local time and laps, and the original’s bytes', async () => {
    const app = await createTestApp();
    const fractions = [];
    const text = formatAimCsv(RIDE, 3);
    const session = await importText(app, text, { onProgress: (fraction) => fractions.push(fraction) });
    expect(app.readText(session.filePath)).toBe(text);
    const sharedLog = parseSrt(await app.shareText(session));
    expect(session).toMatchObject({
      name: 'Test Ring',
      origin: 'imported',
      state: 'finished',
      startedAt: '2026-06-04T07:03:00.000Z',
      utcOffsetMin: 120,
    });
    expect(sharedLog.laps).toEqual((await readLog(text)).laps);
    expect(app.services.sessions.listLaps(session.id)).toEqual(sharedLog.laps);
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort());
    expect(app.simulator.exchange.getCopyCount()).toBe(0);
  });

  test.each([
    ['ride.vbo', formatVbo(RIDE, 'racebox'), 'Test Ring'],
    [`${'x'.repeat(59)}🏍.nmea`, formatNmea(RIDE), 'x'.repeat(59)],
  ])('times the laps of %s, which records none', async (fileName, text, name) => {
    const session = await importText(await createTestApp(), text, { fileName });
    expect(session).toMatchObject({ name, startedAt: '2026-06-04T09:03:00.000Z', lapCount: 3 });
  });

  test('a rebuilt database still knows that the session is imported', async () => {
    const app = await createTestApp();
    const { id, bestLapMs, startedAt } = await importText(app, formatRaceBoxCsv(RIDE));
    const { services } = await app.relaunchApp({ database: await createMemoryDatabase() });
    expect(services.sessions.findSession(id)).toMatchObject({
      origin: 'imported',
      state: 'finished',
      bestLapMs,
      startedAt,
    });
  });

  test('a kill while the file is written leaves nothing', async () => {
    const app = await interruptImport('original');
    expectNothingStored(await app.relaunchApp());
  });

  test('a kill after the file is written leaves a finished session, and no notice', async () => {
    const { services } = await (await interruptImport('estimate')).relaunchApp();
    expect(services.sessions.listSessions(10)).toMatchObject([{ origin: 'imported', state: 'finished', lapCount: 3 }]);
    expect(await services.recoveredSessionIds).toEqual([]);
  });

  test('a cancellation, a bad file, low storage and a full disk each leave nothing', async () => {
    const app = await createTestApp();
    const text = formatRaceBoxCsv(RIDE);
    const setStorageLevel = (level) => app.simulator.storage.store.setState({ level });
    const controller = new AbortController();
    expect(await app.services.sessionImporter.importSession()).toBeNull();
    const cancelMidway = (fraction) => fraction > 0.5 && controller.abort();
    expect(await importText(app, text, { signal: controller.signal, onProgress: cancelMidway })).toBeNull();
    await expect(importText(app, '1\n00:00:01,000 --> 00:00:02,000\n<i>A film</i>\n\n')).rejects.toThrow(
      'no telemetry',
    );
    const fillDiskMidway = (fraction) => fraction > 0.5 && setStorageLevel('full');
    await expect(importText(app, text, { onProgress: fillDiskMidway })).rejects.toThrow('No space');
    setStorageLevel('low');
    await expect(importText(app, text)).rejects.toMatchObject({ code: 'insufficientStorage' });
    expectNothingStored(app);
  });
});

describe('sharing', () => {
  test('a recording that stays at the track gets no offer', async () => {
    const app = await createTestApp();
    const session = await importText(app, formatRaceBoxCsv(RIDE));
    expect((await app.services.sessionExporter.prepareShare(session, 'srt')).trimmed).toBeNull();
  });

  test('each trimmed copy has every lap and nothing of the trip home, and is deleted with the session', async () => {
    const app = await createTestApp();
    const session = await importText(app, formatRaceBoxCsv(addTripHome(RIDE)));
    const maxLatitudeDeg = Math.max(...RIDE.rows.map(({ latitudeDeg }) => latitudeDeg));
    for (const format of ['srt', 'csv', 'gpx', 'vbo']) {
      await (await app.services.sessionExporter.prepareShare(session, format)).trimmed.share();
      const { filePath } = app.sharedItems.at(-1);
      const log = await readLog(app.readText(filePath));
      expect(filePath.toLowerCase().endsWith(`/ride.${format}`)).toBe(true);
      expect(log.laps).toEqual(app.services.sessions.listLaps(session.id));
      expect(Math.max(...log.fixes.latitudeDeg)).toBeLessThan(maxLatitudeDeg + 0.005);
    }
    await app.services.sessionLibrary.deleteSession(session.id);
    expect(app.fileStore.listDirectory('cache/sessions')).toEqual([]);
  });

  test('trimming the trip to the track keeps the wall-clock time of laps and flashes', async () => {
    const arrivalRows = addTripHome({ rows: [RIDE.rows[0]] }).rows.map((row) => ({ ...row, timeMs: -row.timeMs }));
    const rows = [...arrivalRows.slice(1).reverse(), ...RIDE.rows];
    const log = runToCompletion(
      estimateLog({ ...(await readLog(formatRaceBoxCsv({ ...RIDE, rows }))), flashTimesMs: [1000, 200_000] }),
    );
    const trimmed = trimToTrack(log, []);
    expect(trimmed.removedMs).toBeGreaterThan(100_000);
    expect(trimmed.log.startEpochMs).toBe(log.startEpochMs + trimmed.removedMs);
    expect(trimmed.log.laps).toEqual(log.laps.map((lap) => ({ ...lap, startMs: lap.startMs - trimmed.removedMs })));
    expect(trimmed.log.flashTimesMs).toEqual([200_000 - trimmed.removedMs]);
    expect(trimToTrack({ ...log, laps: [] }, [])).toBeNull();
  });

  test('a session without laps at a known track gets the offer to trim', async () => {
    const app = await createTestApp();
    await importText(app, formatRaceBoxCsv(RIDE));
    const session = await importText(app, formatNmea(addTripHome({ ...RIDE, rows: RIDE.rows.slice(0, 100) })));
    expect(session.lapCount).toBe(0);
    expect((await app.services.sessionExporter.prepareShare(session, 'srt')).trimmed.removedMs).toBeGreaterThan(60_000);
  });

  test('an export does not take the space that a running recording needs', async () => {
    const app = await createTestApp();
    const session = await app.recordSession(2000);
    app.services.recorder.startRecording();
    app.simulator.storage.store.setState({ level: 'low' });
    const { shareWhole } = await app.services.sessionExporter.prepareShare(session, 'csv');
    await expect(shareWhole()).rejects.toMatchObject({ code: 'insufficientStorage' });
    await app.services.recorder.stopRecording();
    await shareWhole();
    expect(app.sharedItems).toMatchObject([{ mimeType: 'text/csv' }]);
  });
});
