import { gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { groupDocuments } from '../../../src/core/exchange/documentGroups';
import { trimToTrack } from '../../../src/core/exchange/trackTrim';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { readWholeFile } from '../../../src/core/runtime/fileStore';
import { formatTrackFile } from '../../../src/core/timing/tracks/trackFile';
import { estimateLog } from '../../../src/core/trajectory/estimateLog';
import { formatAimCsv, formatNmea, formatRaceBoxCsv, formatVbo } from '../../support/loggerFiles';
import { formatRcz } from '../../support/rczFiles';
import { createTestApp, parseSrt } from '../../support/testApp';
import { getLoggedRide, readLog } from '../../support/telemetryFiles';
import { addTripHome } from '../../support/tripHome';

const RIDE = getLoggedRide();

async function importFiles({ services, simulator }, contentByName, options) {
  for (const [fileName, content] of Object.entries(contentByName))
    simulator.exchange.offerDocument(fileName, Buffer.from(content));
  return services.sessionImporter.importDocuments(await services.documentPicker.pickDocuments(), options);
}

/** Resolves to null after a cancellation. */
async function importText(app, text, { fileName = 'ride.csv', ...options } = {}) {
  const [{ error, sessionId = '' }] = await importFiles(app, { [fileName]: text }, options);
  if (error !== undefined) throw error;
  return app.services.sessions.findSession(sessionId);
}

const listStatuses = (results) => results.map(({ status }) => status);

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
    ['wet_race.nmea', formatNmea(RIDE), 'wet race'],
    [`${'x'.repeat(59)}🏍.nmea`, formatNmea(RIDE), 'x'.repeat(59)],
  ])('times the laps of %s, which records none', async (fileName, text, name) => {
    const session = await importText(await createTestApp(), text, { fileName });
    expect(session).toMatchObject({ name, startedAt: '2026-06-04T09:03:00.000Z', lapCount: 3 });
  });

  test('stores one ride once, whatever its format, and another rider’s at the same time too', async () => {
    const app = await createTestApp();
    const followingRows = RIDE.rows.map((row) => ({ ...row, latitudeDeg: row.latitudeDeg + 2e-5 }));
    const results = await importFiles(app, {
      'a.rcz': formatRcz(RIDE),
      'notes.txt': 'tires',
      'a.csv.gz': gzipSync(formatRaceBoxCsv(RIDE)),
      'local time.csv': formatAimCsv(RIDE, 3),
      'no date.csv': formatRaceBoxCsv(RIDE, { hasElapsedTime: true }),
      'one lap.nmea': formatNmea({ ...RIDE, rows: RIDE.rows.filter(({ lapNumber }) => lapNumber === 2) }),
      'following.csv': formatRaceBoxCsv({ ...RIDE, rows: followingRows }),
    });
    expect(listStatuses(results)).toEqual(['imported', 'failed', ...Array(4).fill('duplicate'), 'imported']);
    expect(app.services.tracks.listTracks()).toMatchObject([{ name: 'Test Ring', sectorEnds: [{}, {}] }]);
    expect(app.simulator.exchange.getCopyCount()).toBe(0);
  });

  test('does not import the shared file of a recording again', async () => {
    const app = await createTestApp();
    const session = await app.recordSession(30_000);
    expect(await importFiles(app, { 'a.SRT': await app.shareText(session) })).toMatchObject([
      { status: 'duplicate', sessionId: session.id },
    ]);
  });

  test('backups, tracks and sessions are identified by their content', async () => {
    const app = await createTestApp();
    const { backupWriter, documentPicker, tracks } = app.services;
    await importText(app, formatRaceBoxCsv(RIDE));
    await backupWriter.shareBackup();
    const backup = readWholeFile(app.fileStore, app.sharedItems.at(-1).filePath);
    const contents = [
      formatRcz(RIDE),
      backup,
      backup.subarray(0, 500),
      formatTrackFile(tracks.listTracks()[0]),
      'text',
    ];
    for (const content of contents) app.simulator.exchange.offerDocument('attachment', Buffer.from(content));
    const groups = groupDocuments(await documentPicker.pickDocuments());
    expect(groups.map(({ kind, documents }) => `${documents.length} ${kind}`)).toEqual([
      '1 backup',
      '1 backup',
      '1 track',
      '2 sessions',
    ]);
  });

  test('a cancellation keeps the finished files', async () => {
    const [app, controller] = [await createTestApp(), new AbortController()];
    const options = { signal: controller.signal, onProgress: (_, index) => index === 1 && controller.abort() };
    const results = await importFiles(app, { a: 'Time,RPM\n0,1\n1,2', b: 'Time,RPM\n0,7\n1,8', c: '' }, options);
    expect([...listStatuses(results), app.simulator.exchange.getCopyCount()]).toEqual([
      'imported',
      'cancelled',
      'cancelled',
      0,
    ]);
    expect(results[0].missingParts).toEqual([{ kind: 'date' }]);
  });

  test('only the rider’s own import holds a personal best', async () => {
    const app = await createTestApp();
    const { sessions, sessionLibrary, vehicles } = app.services;
    const vehicleId = vehicles.getActiveVehicle().id;
    const { id, trackId } = await importText(app, formatAimCsv(RIDE, 3), { owner: { riderName: null, vehicleId } });
    expect(sessions.findPersonalBest(trackId, vehicleId).sessionId).toBe(id);
    await sessionLibrary.editSession(id, { riderName: 'Anna', vehicleId: null });
    expect(sessions.findPersonalBest(trackId, vehicleId)).toBeNull();
  });

  test('a truncated file is incomplete, and the whole file replaces it and keeps its note', async () => {
    const app = await createTestApp();
    const text = `Duration,${RIDE.rows.at(-1).timeMs / 1000}\n${formatAimCsv(RIDE, 3)}`;
    const { id, damage } = await importText(app, text.slice(0, text.length / 2));
    expect(damage).toBe('incomplete');
    await app.services.sessionLibrary.editSession(id, { note: 'Wet' });
    await importText(app, text);
    expect(app.services.sessions.listSessions(9)).toMatchObject([{ damage: null, note: 'Wet', lapCount: 3 }]);
  });

  test.each([
    ['UTC', formatNmea(RIDE), '2026-06-04T09:03:00.000Z'],
    ['local time', formatAimCsv(RIDE, 3), '2026-06-04T07:03:00.000Z'],
  ])('a summer log in %s that is imported in winter gets the summer offset', async (_name, text, startedAt) => {
    const getUtcOffsetMin = (epochMs) => (Math.abs(epochMs - RIDE.startEpochMs) < 86_400_000 ? 120 : 60);
    const app = await createTestApp({}, (platform) => ({ ...platform, clock: { ...platform.clock, getUtcOffsetMin } }));
    expect(await importText(app, text)).toMatchObject({ startedAt, utcOffsetMin: 120 });
  });

  test('a rebuilt database still marks the session as imported', async () => {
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

  test('a cancellation, an invalid file, low storage and a full disk each leave nothing', async () => {
    const app = await createTestApp();
    const text = formatRaceBoxCsv(RIDE);
    const setStorageLevel = (level) => app.simulator.storage.store.setState({ level });
    const controller = new AbortController();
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
