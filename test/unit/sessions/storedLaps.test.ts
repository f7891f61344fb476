import { describe, expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { NATIVE_GPS_DELIVERY, PHONE_GPS_DELIVERY } from '../../../dev/simulator/fakeLocation';
import { formatAimCsv } from '../../support/loggerFiles';
import { getLoggedRide } from '../../support/telemetryFiles';
import { createTestApp, parseSrt } from '../../support/testApp';
import { createOvalApp, getStoredLaps, TRACK } from '../timing/ovalApp';
import { createOval, placeGate } from '../timing/syntheticRide';

const BACK_STRAIGHT_GATE = placeGate(0, 50, 270);
const listValues = (laps, field) => laps.map((lap) => lap[field]);

/** A session of three laps at `placeGate()`. */
async function createAppWithSession(options?, replacePorts?) {
  const app = await createOvalApp(options, replacePorts);
  const session = await app.recordRide();
  await app.services.trackEditor.placeGate(session.id, placeGate());
  return { app, session, id: session.id, laps: getStoredLaps(app, session.id), ...app.services };
}

describe('a recording', () => {
  test.each([PHONE_GPS_DELIVERY, NATIVE_GPS_DELIVERY])(
    'has the same laps in its row and its shared file at rateHz $rateHz',
    async (gpsDelivery) => {
      const { app, session, laps } = await createAppWithSession({ gpsDelivery });
      expect(laps).toHaveLength(3);
      expect(parseSrt(await app.shareText(session)).laps).toMatchObject(
        laps.map(({ startMs, durationMs, kind }) => ({ startMs, durationMs, kind })),
      );
    },
  );

  test('keeps every fix at 25 Hz', async () => {
    const { session, sessionLibrary } = await createAppWithSession({ gpsDelivery: NATIVE_GPS_DELIVERY });
    const timesMs = [...(await sessionLibrary.loadSession(session.id)).log.fixes.timeMs].filter((timeMs) => timeMs > 0);
    expect(timesMs).toEqual(timesMs.map((_, index) => 40 * (index + 1)));
    expect(session.durationMs - timesMs.at(-1)).toBeLessThan(140);
  });

  test.each([
    ['GPS laps', {}],
    ['pressed laps', { 1000: 'start', 16_001: 'lap', 31_003: 'lap' }],
    ['both kinds of lap', { 25_000: 'start', 37_345: 'lap' }],
  ])('with %s has the same laps after a kill as after STOP', async (_name, presses) => {
    const [stoppedApp, killedApp] = [await createOvalApp(), await createOvalApp()];
    const laps = getStoredLaps(stoppedApp, (await stoppedApp.recordRide({}, presses)).id);
    await killedApp.rideWhileRecording({}, presses);
    const relaunched = await killedApp.relaunchApp();
    const [{ id, state }] = relaunched.services.sessions.listSessions(1);
    expect(state).toBe('failed');
    expect(getStoredLaps(relaunched, id)).toMatchObject(
      laps.map(({ kind, durationMs }) => ({ kind, durationMs: expect.closeTo(durationMs, -2) })),
    );
  });
});

describe('a track', () => {
  test('is recognized next time; its reverse direction and a longer route are separate tracks', async () => {
    const app = await createOvalApp();
    const reversed = { ...TRACK, getPosition: (distanceM) => TRACK.getPosition(-distanceM) };
    const names = [];
    for (const track of [TRACK, reversed, createOval(250, 25), TRACK, reversed])
      names.push(app.services.tracks.findTrack((await app.recordRide({ track, lapCount: 2 })).trackId).name);
    expect(names).toEqual(['Track 1', 'Track 2', 'Track 3', 'Track 1', 'Track 2']);
  });

  test('with a moved gate times every earlier and later session there, and rewrites no recording', async () => {
    const { app, session, trackEditor, indexUpdater } = await createAppWithSession();
    const sessions = [session, await app.recordRide()];
    const recordedText = app.readText(session.filePath);
    expect(await trackEditor.placeGate(session.id, BACK_STRAIGHT_GATE)).toBe('lapsChanged');
    expect(await trackEditor.placeGate(session.id, BACK_STRAIGHT_GATE)).toBe('lapsUnchanged');
    await indexUpdater.updateIndex();
    sessions.push(await app.recordRide());
    expect(sessions.map(({ id }) => getStoredLaps(app, id).length)).toEqual([2, 2, 2]);
    expect(parseSrt(await app.shareText(session)).laps).toHaveLength(2);
    expect(app.readText(session.filePath)).toBe(recordedText);
  });

  test('whose gate is moved during a recording times that session there', async () => {
    const { app, id, trackEditor } = await createAppWithSession();
    app.clock.setTimer(() => trackEditor.placeGate(id, BACK_STRAIGHT_GATE), 30_000);
    expect((await app.recordRide()).lapCount).toBe(2);
  });

  test('whose sessions could not be indexed after a move has them indexed at the next launch', async () => {
    const { app, id, session, tracks, indexUpdater } = await createAppWithSession();
    indexUpdater.dispose();
    tracks.updateTrack(session.trackId, { gate: BACK_STRAIGHT_GATE });
    expect(getStoredLaps(await app.relaunchApp(), id)).toHaveLength(2);
  });

  test('counts only the owner’s included GPS laps with this vehicle for its personal best', async () => {
    const { app, id, session, laps, sessions, sessionLibrary } = await createAppWithSession();
    await sessionLibrary.editSession((await app.recordRide({ paceMps: 33 })).id, { riderName: 'Friend' });
    await sessionLibrary.editSession((await app.recordRide({ paceMps: 33 })).id, { vehicleId: 'other' });
    await app.recordRide({ paceMps: 25 }, { 1000: 'start', 12_000: 'finish' });
    await sessionLibrary.setLapExclusion(id, laps[0], true);
    expect(sessions.findPersonalBest(session.trackId, session.vehicleId)).toMatchObject({ sessionId: id, index: 2 });
  });

  test('is saved from a placed gate, for a session too short for detection', async () => {
    const app = await createOvalApp();
    const { id, trackId } = await app.recordRide({ startM: -20, endM: TRACK.lengthM + 60 });
    expect(trackId).toBeNull();
    expect(await app.services.trackEditor.placeGate(id, BACK_STRAIGHT_GATE)).toBe('noLap');
    expect(await app.services.trackEditor.placeGate(id, placeGate())).toBe('lapsChanged');
    expect(app.services.sessions.findSession(id)).toMatchObject({ lapCount: 1, trackId: expect.any(String) });
  });
});

describe('an exclusion', () => {
  test('survives moving the gate and moving it back, and a lost database, and can be reversed', async () => {
    const { app, id, laps, sessionLibrary, trackEditor } = await createAppWithSession();
    await sessionLibrary.setLapExclusion(id, laps[0], true);
    await trackEditor.placeGate(id, placeGate(-40, 50, 270));
    await trackEditor.placeGate(id, placeGate());
    const rebuilt = await app.relaunchApp({ database: await createMemoryDatabase() });
    expect(listValues(getStoredLaps(rebuilt, id), 'kind')).toEqual(['excluded', 'timed', 'timed']);
    expect(rebuilt.services.sessions.findSession(id).bestLapMs).toBe(laps[1].durationMs);
    await rebuilt.services.sessionLibrary.setLapExclusion(id, laps[0], false);
    expect(getStoredLaps(rebuilt, id)).toEqual(laps);
  });

  test('that reached the document but not the database is indexed at the next launch', async () => {
    let isFailing = false;
    const { app, id, laps, sessionLibrary } = await createAppWithSession({}, ({ database, ...platform }) => ({
      ...platform,
      database: {
        executeSql: (sql, parameters) =>
          database.executeSql(isFailing && sql.startsWith('DELETE') ? 'invalid' : sql, parameters),
      },
    }));
    isFailing = true;
    await sessionLibrary.setLapExclusion(id, laps[1], true);
    expect(getStoredLaps(await app.relaunchApp(), id)[1].kind).toBe('excluded');
  });
});

describe('presses', () => {
  test('an accidental START removes no GPS lap', async () => {
    const { app } = await createAppWithSession();
    expect((await app.recordRide({}, { 500: 'start' })).lapCount).toBe(3);
  });

  test('a lap that FINISH closed before the line is never the best', async () => {
    const { app, sessionLibrary } = await createAppWithSession();
    const { id } = await app.recordRide({}, { 1000: 'start', 16_400: 'lap', 27_000: 'finish' });
    const { session, timing } = await sessionLibrary.setTimingMethod(id, 'pressed');
    expect(listValues(timing.laps, 'kind')).toEqual(['timed', 'partial']);
    expect(session.bestLapMs).toBe(15_400);
  });

  test('survive a moved gate and a change of the timing method', async () => {
    const { app, trackEditor, sessionLibrary } = await createAppWithSession();
    const { id } = await app.recordRide({}, { 1000: 'start', 16_001: 'lap', 31_003: 'finish' });
    await trackEditor.placeGate(id, BACK_STRAIGHT_GATE);
    await sessionLibrary.setTimingMethod(id, 'gps');
    expect(listValues(getStoredLaps(app, id), 'source')).toEqual(['automatic', 'automatic']);
    await sessionLibrary.setTimingMethod(id, 'pressed');
    expect(listValues(getStoredLaps(app, id), 'durationMs')).toEqual([15_001, 15_002]);
  });
});

test('an import keeps the logger’s lap times when the gate is saved, and also offers GPS laps', async () => {
  const { services, simulator } = await createOvalApp();
  simulator.exchange.offerDocument('friend.csv', new TextEncoder().encode(formatAimCsv(getLoggedRide(), 3)));
  await services.sessionImporter.importDocuments(await services.documentPicker.pickDocuments());
  const [{ id }] = services.sessions.listSessions(1);
  const { timing, track } = await services.sessionLibrary.loadSession(id);
  expect(await services.trackEditor.placeGate(id, track.centerline[track.centerline.length >> 1])).toBe(
    'lapsUnchanged',
  );
  const { lapsByMethod, method } = (await services.sessionLibrary.loadSession(id)).timing;
  expect(method).toBe('file');
  expect(listValues(lapsByMethod.file, 'durationMs')).toEqual(listValues(timing.laps, 'durationMs'));
  expect(listValues(timing.laps, 'startMs')).not.toContain(lapsByMethod.gps[0].startMs);
});

test('a row keeps more laps than one statement inserts', async () => {
  const app = await createTestApp();
  const session = await app.recordSession(1000);
  const laps = Array.from({ length: 250 }, (_, index) => ({
    index: index + 1,
    startMs: index * 30_000,
    durationMs: 30_000 - index,
    uncertaintyMs: null,
    kind: 'timed',
    source: 'automatic',
  }));
  app.services.sessions.saveSession(session, laps);
  expect(app.services.sessions.listLaps(session.id)).toEqual(laps);
});
