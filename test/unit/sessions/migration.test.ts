import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import initSqlJs from 'sql.js';
import { expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/node/headlessSimulator';
import { createSqlJsDatabase } from '../../../dev/simulator/sqlJsDatabase';
import { migrateStorage } from '../../../src/storage/migrations';
import { createVolatileFileStore, killAtOperation } from '../../support/powerLoss';
import { createTestApp } from '../../support/testApp';
import { placeGate } from '../timing/syntheticRide';

/** The storage as commit 9d10275 left it at a kill during a recording, and the closed sessions as it listed them. */
const {
  'index.sqlite': DATABASE_IMAGE,
  'expected.json': EXPECTED_JSON,
  ...FILES
} = unzipSync(readFileSync('test/fixtures/storageFormat1.zip'));
const EXPECTED_SESSIONS = JSON.parse(new TextDecoder().decode(EXPECTED_JSON));

async function openFormat1Storage() {
  const connection = new (await initSqlJs()).Database(DATABASE_IMAGE.slice());
  const { fileStore, losePower } = createVolatileFileStore(
    new Map(Object.entries(FILES).map(([path, bytes]) => [path, [bytes]])),
  );
  return { connection, losePower, ports: { fileStore, database: createSqlJsDatabase(connection) } };
}

function expectEverySession({ sessions, tracks, vehicleDocuments }) {
  const [killedSession, ...closedSessions] = sessions.listSessions(100).map((session) => ({
    ...session,
    vehicleName: vehicleDocuments.findItem(session.vehicleId)?.name ?? null,
    trackName: tracks.findTrack(session.trackId).name,
    laps: sessions.listLaps(session.id),
  }));
  expect(closedSessions).toMatchObject(EXPECTED_SESSIONS);
  expect(killedSession).toMatchObject({ state: 'failed', damage: null, lapCount: 2, vehicleName: 'Rotax' });
  expect([tracks.listTracks().length, vehicleDocuments.listItems().length]).toEqual([1, 2]);
}

const findByName = ({ sessions }, name) => sessions.listSessions(100).find((session) => session.name === name);

test('format 1 opens whole, with unchanged recordings, and then survives the loss of its database', async () => {
  const app = await createTestApp((await openFormat1Storage()).ports);
  const { services } = app;
  expectEverySession(services);
  expect(await services.recoveredSessionIds).toHaveLength(1);
  expect(services.unitSettings.store.getState().speedUnit).toBe('mph');
  expect(services.streamSettings.store.getState().isRetryUnlimited).toBe(true);
  expect(services.vehicles.getActiveVehicle()).toMatchObject({
    name: 'Rotax',
    obdAdapterId: services.obdAdapter.store.getState().device.id,
  });
  expect(services.vehicles.store.getState().vehicles[0].leanZero).not.toBeNull();
  expect(services.tracks.listTracks()[0].turns).toHaveLength(2);
  for (const { filePath } of services.sessions.listSessions(100))
    expect(app.readText(filePath)).toBe(new TextDecoder().decode(FILES[filePath]));
  expectEverySession((await app.relaunchApp({ database: await createMemoryDatabase() })).services);
});

test('a power loss at any step of the migration loses nothing', async () => {
  for (let operationCount = 1, isKilled = true; isKilled; operationCount++) {
    const { connection, losePower, ports } = await openFormat1Storage();
    const appProcess = killAtOperation(ports, operationCount);
    try {
      migrateStorage({ ...appProcess.ports, createId: () => 'first' });
    } catch (error) {
      expect(error.message).toBe('The process was killed');
    }
    isKilled = appProcess.isKilled();
    connection.run('SAVEPOINT killed; ROLLBACK');
    losePower(operationCount % 2 === 0);
    expectEverySession((await createTestApp(ports)).services);
  }
});

test('a migrated session is timed again once its gate moves, and keeps its edits', async () => {
  const { services } = await createTestApp((await openFormat1Storage()).ports);
  const listLaps = (name) => services.sessions.listLaps(findByName(services, name).id);
  const [excludedLap] = listLaps('Excluded lap');
  services.tracks.updateTrack(services.tracks.listTracks()[0].id, { gate: placeGate() });
  await services.indexUpdater.updateIndex();
  expect(listLaps('Excluded lap').map(({ kind }) => kind)).toEqual(['excluded', 'timed', 'timed']);
  expect(listLaps('Excluded lap')[0].startMs).toBeGreaterThan(excludedLap.startMs + 1000);
  expect(listLaps('Pressed laps').map(({ durationMs }) => durationMs)).toEqual([15_001, 15_002]);
  expect(findByName(services, 'Replaced laps')).toMatchObject({ timingMethod: 'gps', lapCount: 3 });
  expect(findByName(services, 'Import')).toMatchObject({ timingMethod: 'file', riderName: 'Friend' });
});

test('a lap that was excluded in format 1 can be counted again', async () => {
  const { services } = await createTestApp((await openFormat1Storage()).ports);
  const { id } = findByName(services, 'Excluded lap');
  const [lap] = services.sessions.listLaps(id);
  expect((await services.sessionLibrary.setLapExclusion(id, lap, false)).session.bestLapMs).toBe(lap.durationMs);
});
