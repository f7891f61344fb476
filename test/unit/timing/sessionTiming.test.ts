import { describe, expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { NATIVE_GPS_DELIVERY, PHONE_GPS_DELIVERY } from '../../../dev/simulator/fakeLocation';
import { timeLogLaps } from '../../../src/core/timing/gates/timeLaps';
import { parseSrt } from '../../support/testApp';
import { createOvalApp, getStoredLaps, TRACK } from './ovalApp';
import { createOval, placeGate } from './syntheticRide';

const BACK_STRAIGHT_GATE = placeGate(0, 50, 270);
const listDurationsMs = (laps) => laps.map(({ durationMs }) => durationMs);
const listSources = (laps) => laps.map(({ source }) => source);

describe('a recording', () => {
  test.each([PHONE_GPS_DELIVERY, NATIVE_GPS_DELIVERY])(
    'stores the live laps to the millisecond at rateHz $rateHz',
    async (gpsDelivery) => {
      const app = await createOvalApp({ gpsDelivery });
      const laps = getStoredLaps(app, (await app.recordRide()).id);
      expect(laps).toHaveLength(3);
      expect(app.services.lapTimer.store.getState()).toMatchObject({
        runningLap: null,
        laps: laps.map(({ index, durationMs }) => ({ index, durationMs })),
      });
      expect(app.simulator.phone.store.getState().isInSessionMode).toBe(false);
    },
  );

  test('from a phone gives the same laps when it is timed again from its positions', async () => {
    const app = await createOvalApp();
    const log = parseSrt(app.readText((await app.recordRide()).filePath));
    expect(timeLogLaps(log).laps).toEqual(log.laps);
  });

  /** The laps of the same ride after STOP, and after a kill. */
  async function recordTwice(gpsDelivery, rideOptions, presses?) {
    const [stoppedApp, killedApp] = [await createOvalApp({ gpsDelivery }), await createOvalApp({ gpsDelivery })];
    const { id, trackId } = await stoppedApp.recordRide(rideOptions, presses);
    await killedApp.rideWhileRecording(rideOptions, presses);
    const relaunched = await killedApp.relaunchApp();
    expect(relaunched.services.sessions.findSession(id)).toMatchObject({ state: 'failed', trackId });
    return [getStoredLaps(stoppedApp, id), getStoredLaps(relaunched, id)];
  }

  test.each([
    ['automatic laps', {}],
    ['pressed laps', { 1000: 'start', 16_001: 'lap', 31_003: 'lap' }],
    ['both kinds of lap', { 25_000: 'start', 37_345: 'lap' }],
  ])('with %s has the same laps after a kill as after STOP', async (_name, presses) => {
    const [laps, recoveredLaps] = await recordTwice(PHONE_GPS_DELIVERY, {}, presses);
    expect(recoveredLaps).toEqual(laps);
  });

  test('at 25 Hz keeps its gate after a kill, although the file’s rounded speeds have another fastest point', async () => {
    const getSpeedMps = (distanceM) => 30 + 0.001 * Math.cos((2 * Math.PI * distanceM) / TRACK.lengthM);
    const [laps, recoveredLaps] = await recordTwice(NATIVE_GPS_DELIVERY, { getSpeedMps });
    expect(recoveredLaps).toMatchObject(
      laps.map(({ startMs, durationMs }) => ({
        startMs: expect.closeTo(startMs, -1),
        durationMs: expect.closeTo(durationMs, -1),
      })),
    );
  });
});

describe('a track', () => {
  test('is recognized next time; its reverse direction and another layout are tracks of their own', async () => {
    const app = await createOvalApp();
    const reversed = { ...TRACK, getPosition: (distanceM) => TRACK.getPosition(-distanceM) };
    const trackIds = [];
    for (const track of [TRACK, reversed, createOval(250, 25), TRACK, reversed])
      trackIds.push((await app.recordRide({ track, lapCount: 2 })).trackId);
    expect(trackIds).toEqual(['track-1', 'track-2', 'track-3', 'track-1', 'track-2']);
  });

  test('with a moved gate has every session retimed, shared with the new laps, and timed there in future', async () => {
    const app = await createOvalApp();
    const sessions = [await app.recordRide(), await app.recordRide()];
    await app.services.trackEditor.moveGate(sessions[0].trackId, BACK_STRAIGHT_GATE);
    sessions.push(await app.recordRide());
    const [laps, ...otherLaps] = sessions.map(({ id }) => getStoredLaps(app, id));
    expect(laps).toHaveLength(2);
    expect(otherLaps).toEqual([laps, laps]);
    await app.services.sessionLibrary.shareRecording(sessions[0]);
    expect(parseSrt(app.readText(app.sharedItems[0].filePath)).laps).toEqual(laps);
  });

  test('whose retiming failed on a full disk loses nothing, and is retimed at the next launch', async () => {
    const app = await createOvalApp();
    const { id, trackId } = await app.recordRide();
    app.simulator.storage.store.setState({ level: 'full' });
    await expect(app.services.trackEditor.moveGate(trackId, BACK_STRAIGHT_GATE)).rejects.toThrow(id);
    expect(getStoredLaps(app, id)).toHaveLength(3);
    app.simulator.storage.store.setState({ level: 'ample' });
    const relaunched = await app.relaunchApp();
    await relaunched.clock.runFor(500);
    expect(getStoredLaps(relaunched, id)).toHaveLength(2);
  });

  test('gives a delta to its all-time best from the first lap, and later to the rider’s choice', async () => {
    const app = await createOvalApp();
    await app.recordRide();
    let references = new Set();
    app.services.liveDeltaStore.subscribe(({ deltaMs, reference }) => deltaMs > 100 && references.add(reference));
    await app.recordRide({ paceMps: 28 });
    expect([...references]).toEqual(['allTime', 'session']);
    references = new Set();
    app.services.timingSettings.updateValues({ deltaReference: 'allTime' });
    await app.recordRide({ paceMps: 28 });
    expect([...references]).toEqual(['allTime']);
  });

  test('counts only this vehicle’s recorded, included laps for its personal best', async () => {
    const app = await createOvalApp();
    const { tracks, sessions, sessionTiming } = app.services;
    const own = await app.recordRide();
    sessions.updateSession((await app.recordRide({ paceMps: 33 })).id, { origin: 'imported' });
    sessions.updateSession((await app.recordRide({ paceMps: 33 })).id, { vehicleId: 'other' });
    await app.recordRide({}, { 1000: 'start', 12_000: 'finish' });
    await sessionTiming.setLapExclusion(own.id, 1, true);
    expect(tracks.findPersonalBest(own.trackId, own.vehicleId)).toMatchObject({ sessionId: own.id, index: 2 });
  });
});

describe('an exclusion', () => {
  test('survives retiming and a lost database, and can be reversed', async () => {
    const app = await createOvalApp();
    const { id, trackId } = await app.recordRide();
    await app.services.sessionTiming.setLapExclusion(id, 1, true);
    await app.services.trackEditor.moveGate(trackId, placeGate(-40));
    const rebuilt = await app.relaunchApp({ database: await createMemoryDatabase() });
    const laps = getStoredLaps(rebuilt, id);
    expect(laps.map(({ kind }) => kind)).toEqual(['excluded', 'timed', 'timed']);
    expect(rebuilt.services.sessions.findSession(id)).toMatchObject({ bestLapMs: laps[1].durationMs, trackId });
    await rebuilt.services.sessionTiming.setLapExclusion(id, 1, false);
    expect(getStoredLaps(rebuilt, id)[0].kind).toBe('timed');
  });

  test('that reached the file but not the database is indexed at the next launch', async () => {
    let isFailing = false;
    const app = await createOvalApp({}, ({ database, ...platform }) => ({
      ...platform,
      database: {
        executeSql: (sql, parameters) =>
          database.executeSql(isFailing && sql.startsWith('DELETE') ? 'invalid' : sql, parameters),
      },
    }));
    const { id } = await app.recordRide();
    isFailing = true;
    await expect(app.services.sessionTiming.setLapExclusion(id, 2, true)).rejects.toThrow();
    expect(getStoredLaps(await app.relaunchApp(), id)[1].kind).toBe('excluded');
  });
});

describe('the buttons', () => {
  test('LAP and FINISH do nothing during automatic timing', async () => {
    const app = await createOvalApp();
    const { id } = await app.recordRide({}, { 30_000: 'lap', 31_000: 'finish' });
    expect(listSources(getStoredLaps(app, id))).toEqual(['automatic', 'automatic', 'automatic']);
  });

  test('START begins lap 1 and ends automatic timing until the next REC', async () => {
    const app = await createOvalApp();
    const { id } = await app.recordRide({}, { 25_000: 'start', 37_345: 'finish' });
    expect(app.services.lapTimer.store.getState()).toMatchObject({
      mode: 'manual',
      laps: [{ index: 1, durationMs: 12_345 }],
    });
    expect(listSources(getStoredLaps(app, id))).toEqual(['automatic', 'manual']);
    expect(getStoredLaps(app, (await app.recordRide()).id)).toHaveLength(3);
  });

  test('after an accidental START, the session has no laps until it is timed from its positions', async () => {
    const app = await createOvalApp();
    const { id } = await app.recordRide({}, { 500: 'start' });
    expect(getStoredLaps(app, id)).toEqual([]);
    expect(await app.services.sessionTiming.timeFromPositions(id)).toBe(true);
    expect(getStoredLaps(app, id)).toHaveLength(3);
  });

  test('pressed laps survive a moved gate, and timing from the positions', async () => {
    const app = await createOvalApp();
    const { trackEditor, sessionTiming } = app.services;
    const { id, trackId } = await app.recordRide({}, { 1000: 'start', 16_001: 'lap', 31_003: 'finish' });
    const pressedLaps = getStoredLaps(app, id);
    expect(listDurationsMs(pressedLaps)).toEqual([15_001, 15_002]);
    await trackEditor.moveGate(trackId, BACK_STRAIGHT_GATE);
    expect(getStoredLaps(app, id)).toEqual(pressedLaps);
    await sessionTiming.timeFromPositions(id);
    expect(listSources(getStoredLaps(app, id))).toEqual(['automatic', 'automatic']);
    await trackEditor.moveGate(trackId, placeGate());
    await sessionTiming.restoreManualLaps(id);
    expect(getStoredLaps(app, id)).toEqual(pressedLaps);
  });
});

test('a session too short for detection gets its lap and a track from a placed gate', async () => {
  const app = await createOvalApp();
  const { id, trackId } = await app.recordRide({ startM: -20, endM: TRACK.lengthM + 60 });
  expect(trackId).toBeNull();
  expect(await app.services.sessionTiming.timeFromPositions(id, BACK_STRAIGHT_GATE)).toBe(false);
  expect(await app.services.sessionTiming.timeFromPositions(id, placeGate())).toBe(true);
  expect(app.services.sessions.findSession(id)).toMatchObject({ lapCount: 1, trackId: 'track-1' });
});
